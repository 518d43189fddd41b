import * as v from 'valibot';
import type { Fetched, StoreSnapshot } from '../../../domain/types';

function createFetchedSchema<Value>(
  valueSchema: v.GenericSchema<Value>,
): v.GenericSchema<Fetched<Value>> {
  return v.object({ value: valueSchema, fetchedAt: v.number() });
}

const listingSchema = v.object({
  name: v.string(),
  isDlc: v.boolean(),
  isFree: v.boolean(),
  headerImageUrl: v.nullable(v.string()),
  releaseState: v.picklist(['released', 'coming_soon', 'unknown']),
  releaseDateText: v.string(),
  price: v.nullable(
    v.object({
      currency: v.string(),
      priceCents: v.number(),
      listPriceCents: v.number(),
      discountPct: v.number(),
    }),
  ),
});
const reviewsSchema = v.object({
  reviewScoreDesc: v.string(),
  positive: v.number(),
  negative: v.number(),
});
const newsItemSchema = v.object({
  gid: v.string(),
  title: v.string(),
  url: v.string(),
  publishedAt: v.number(),
});

export const storeSnapshotSchema: v.GenericSchema<StoreSnapshot> = v.object({
  listing: v.optional(createFetchedSchema(v.nullable(listingSchema))),
  reviews: v.optional(createFetchedSchema(v.nullable(reviewsSchema))),
  currentPlayers: v.optional(createFetchedSchema(v.nullable(v.number()))),
  news: v.optional(createFetchedSchema(v.array(newsItemSchema))),
});
