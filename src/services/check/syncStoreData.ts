import pLimit from 'p-limit';
import {
  MAX_CONCURRENT_REQUEST_COUNT,
  STORE_DATA_MAX_AGE_MS,
} from '../../config/limits';
import type { CheckKind, Fetched, StoreSnapshot } from '../../domain/types';
import type { CheckContext } from './types';

async function syncStoreSnapshot(
  { client, database, clock, tracker }: CheckContext,
  appId: number,
  kind: CheckKind,
): Promise<void> {
  const previous = database.getData().storeSnapshots[appId] ?? {};
  let hasNewValue = false;

  /** Keeps `stored` while it is younger than `maxAgeMs`, or if the call fails. */
  async function refreshValue<Value>(
    stored: Fetched<Value> | undefined,
    maxAgeMs: number,
    fetchValue: () => Promise<Value>,
  ): Promise<Fetched<Value> | undefined> {
    const fetchedAt = clock.getTime();
    let result = stored;
    if (!stored || Math.abs(fetchedAt - stored.fetchedAt) >= maxAgeMs) {
      await tracker.runStep('store', async () => {
        result = { value: await fetchValue(), fetchedAt };
        hasNewValue = true;
      });
    }
    return result;
  }

  const liveMaxAgeMs = kind === 'manual' ? 0 : STORE_DATA_MAX_AGE_MS;
  const listing = await refreshValue(
    previous.listing,
    STORE_DATA_MAX_AGE_MS,
    () => client.fetchListing(appId),
  );
  const snapshot: StoreSnapshot = {
    listing,
    // The review count depends on isFree, so it waits for a listing response.
    reviews:
      listing &&
      (await refreshValue(previous.reviews, liveMaxAgeMs, () =>
        client.fetchReviews(appId, listing.value?.isFree ?? false),
      )),
    currentPlayers: await refreshValue(
      previous.currentPlayers,
      liveMaxAgeMs,
      () => client.fetchCurrentPlayers(appId),
    ),
    news: await refreshValue(previous.news, STORE_DATA_MAX_AGE_MS, () =>
      client.fetchNews(appId),
    ),
  };

  if (hasNewValue) {
    await database.updateData(data => ({
      ...data,
      storeSnapshots: { ...data.storeSnapshots, [appId]: snapshot },
    }));
    tracker.recordStoredItem('store');
  }
}

/** Fetches the public data of every active game, in a queue of its own. */
export async function syncStoreData(
  context: CheckContext,
  kind: CheckKind,
): Promise<void> {
  await pLimit(MAX_CONCURRENT_REQUEST_COUNT).map(context.appIds, appId =>
    context.tracker.runStep('store', () =>
      syncStoreSnapshot(context, appId, kind),
    ),
  );
}
