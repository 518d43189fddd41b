import { RETRY_DELAYS_MS } from '../../config/limits';
import { addDays, getReportDate } from '../../domain/reportDates';
import type { Fetched, StoreListing } from '../../domain/types';
import type { Services } from '../types';
import { openStoredKeyClient } from './openStoredKeyClient';

/** A game that the key can read. */
export interface GameCandidate {
  appId: number;
  name: string;
  /** Absent when the store did not answer. */
  listing?: Fetched<StoreListing | null>;
}

/** Rejects with `notInAccount` when the key cannot read the app. */
export async function fetchGameCandidate(
  services: Services,
  appId: number,
  signal?: AbortSignal,
): Promise<GameCandidate> {
  const client = await openStoredKeyClient(services, {
    signal,
    retryDelaysMs: RETRY_DELAYS_MS,
  });
  // The name is optional, so the user does not wait for its retries.
  const listingClient = await openStoredKeyClient(services, {
    signal,
    retryDelaysMs: [],
  });
  const fetchedAt = services.clock.getTime();
  const yesterday = addDays(getReportDate(fetchedAt, 'wishlist'), -1);
  const [listing] = await Promise.all([
    listingClient.fetchListing(appId).then(
      value => ({ value, fetchedAt }),
      () => undefined,
    ),
    client.fetchWishlist(appId, yesterday),
  ]);
  return { appId, name: listing?.value?.name || `App ${appId}`, listing };
}
