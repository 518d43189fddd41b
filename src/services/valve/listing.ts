import { z } from 'zod';
import { AppError } from '../../domain/AppError';
import type { ReleaseState, StoreListing } from '../../domain/types';
import type { ValveHost } from './ValveHost';

const detailsSchema = z.object({
  name: z.string(),
  type: z.string().optional(),
  steam_appid: z.number().optional(),
  is_free: z.boolean().default(false),
  header_image: z.string().optional(),
  release_date: z
    .object({ coming_soon: z.boolean(), date: z.string().default('') })
    .optional(),
  price_overview: z
    .object({
      currency: z.string(),
      initial: z.number(),
      final: z.number(),
      discount_percent: z.number(),
    })
    .optional(),
});
type Details = z.output<typeof detailsSchema>;

const APP_DETAILS_ENDPOINT = {
  path: '/api/appdetails',
  schema: z.record(
    z.string(),
    z.object({
      success: z.boolean(),
      // `data` is an empty array when the filters match nothing.
      data: z
        .union([detailsSchema, z.tuple([]).transform(() => undefined)])
        .optional(),
    }),
  ),
};

function getReleaseState({ release_date: releaseDate }: Details): ReleaseState {
  if (!releaseDate) {
    return 'unknown';
  }
  return releaseDate.coming_soon ? 'coming_soon' : 'released';
}

function convertDetails(details: Details): StoreListing {
  const price = details.price_overview;
  return {
    name: details.name.trim(),
    isDlc: details.type === 'dlc',
    isFree: details.is_free,
    headerImageUrl: details.header_image?.startsWith('https://')
      ? details.header_image
      : null,
    releaseState: getReleaseState(details),
    releaseDateText: details.release_date?.date ?? '',
    price: price
      ? {
          currency: price.currency,
          priceCents: price.final,
          listPriceCents: price.initial,
          discountPct: price.discount_percent,
        }
      : null,
  };
}

export async function fetchListing(
  host: ValveHost,
  appId: number,
): Promise<StoreListing | null> {
  const entries = await host.fetchBody(APP_DETAILS_ENDPOINT, {
    appids: appId,
    cc: 'us',
    l: 'english',
    filters: 'basic,release_date,price_overview',
  });
  // The outer key sometimes differs from the requested App ID.
  const entry =
    Object.values(entries).find(({ data }) => data?.steam_appid === appId) ??
    entries[appId];
  if (!entry) {
    throw new AppError(
      'malformedResponse',
      `appdetails has no entry for appId=${appId}`,
    );
  }
  return entry.data ? convertDetails(entry.data) : null;
}
