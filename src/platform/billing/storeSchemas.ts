import { z } from 'zod';

// StoreRecords.swift and StoreRecords.kt in modules/ encode these records.

const pricingPhaseSchema = z.object({
  displayPrice: z.string(),
  priceMicros: z.number(),
  /** An ISO 8601 duration, such as `P3D`. */
  period: z.string(),
});

const offerSchema = z.object({
  offerId: z.string(),
  isEligible: z.boolean(),
  /** In billing order. The last phase recurs. */
  phases: z.tuple([pricingPhaseSchema], pricingPhaseSchema),
});

const productSchema = z.object({
  productId: z.string(),
  offers: z.array(offerSchema),
});

const purchaseSchema = z.object({
  /** The StoreKit transaction ID or the Google Play purchase token. */
  purchaseId: z.string(),
  productId: z.string(),
  /**
   * `suspended` is paused or on account hold in Google Play. `inactive` is
   * expired, refunded or replaced.
   */
  state: z.enum(['active', 'pending', 'suspended', 'inactive']),
  isAcknowledged: z.boolean(),
  // Google Play reports none of these three to the device.
  isTrial: z.boolean().optional(),
  expiresAt: z.number().optional(),
  gracePeriodExpiresAt: z.number().optional(),
});

export const productListSchema = z.array(productSchema);
export const purchaseListSchema = z.array(purchaseSchema);
export const purchaseResultSchema = z.object({
  status: z.enum([
    'completed',
    'alreadyOwned',
    'pending',
    'cancelled',
    'refused',
  ]),
  purchases: purchaseListSchema,
});

export type StoreOffer = z.infer<typeof offerSchema>;
export type StoreProduct = z.infer<typeof productSchema>;
export type StorePurchase = z.infer<typeof purchaseSchema>;
export type StorePurchaseResult = z.infer<typeof purchaseResultSchema>;
