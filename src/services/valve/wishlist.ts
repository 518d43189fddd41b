import { z } from 'zod';
import { AppError } from '../../domain/AppError';
import type { IsoDate, WishlistDay, WishlistTotals } from '../../domain/types';
import { convertCountryLabels } from './countryLabels';
import {
  countrySchema,
  countSchema,
  createListSchema,
  dateSchema,
} from './fieldSchemas';
import type { WishlistReport } from './types';
import type { ValveHost } from './ValveHost';

const countersSchema = z.object({
  wishlist_adds: countSchema,
  wishlist_deletes: countSchema,
  wishlist_purchases: countSchema,
  wishlist_gifts: countSchema,
});

const responseSchema = z.object({
  app_min_date: z.union([dateSchema, z.literal('')]).optional(),
  wishlist_summary: countersSchema
    .extend({
      wishlist_adds_windows: countSchema,
      wishlist_adds_mac: countSchema,
      wishlist_adds_linux: countSchema,
    })
    .optional(),
  country_summary: createListSchema(
    countrySchema.extend({ summary_actions: countersSchema.prefault({}) }),
  ),
  language_summary: createListSchema(
    z.object({
      language_name: z.string().default(''),
      summary_actions: countersSchema.prefault({}),
    }),
  ),
});

const WISHLIST_ENDPOINT = {
  path: '/IPartnerFinancialsService/GetAppWishlistReporting/v001/',
  schema: z.compile(z.object({ response: responseSchema })),
};

function convertCounters(
  counters: z.output<typeof countersSchema>,
): WishlistTotals {
  return {
    adds: counters.wishlist_adds,
    removes: counters.wishlist_deletes,
    purchases: counters.wishlist_purchases,
    gifts: counters.wishlist_gifts,
  };
}

function convertDay(
  response: z.output<typeof responseSchema>,
): WishlistDay | null {
  const summary = response.wishlist_summary;
  if (!summary) {
    return null;
  }
  return {
    totals: convertCounters(summary),
    details: {
      countries: response.country_summary.map(country => ({
        countryCode: country.country_code,
        ...convertCounters(country.summary_actions),
      })),
      languages: response.language_summary.map(language => ({
        languageCode: language.language_name.toLowerCase(),
        ...convertCounters(language.summary_actions),
      })),
      platformAdds: {
        windows: summary.wishlist_adds_windows,
        mac: summary.wishlist_adds_mac,
        linux: summary.wishlist_adds_linux,
      },
    },
  };
}

export async function fetchWishlist(
  host: ValveHost,
  appId: number,
  gmtDate: IsoDate,
): Promise<WishlistReport> {
  const { response } = await host.fetchBody(WISHLIST_ENDPOINT, {
    appid: appId,
    date: gmtDate,
  });
  // Valve answers 200 with an empty response for an app that the key cannot read.
  if (response.app_min_date === undefined && !response.wishlist_summary) {
    throw new AppError(
      'notInAccount',
      `Wishlist response is empty for appId=${appId}`,
    );
  }
  return {
    day: convertDay(response),
    firstDate: response.app_min_date || null,
    labels: {
      countries: convertCountryLabels(response.country_summary),
      packages: {},
    },
  };
}
