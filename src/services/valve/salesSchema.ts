import { z } from 'zod';
import { countrySchema, createListSchema, uint64Schema } from './fieldSchemas';

const optionalNumberSchema = z.number().optional();
const optionalStringSchema = z.string().optional();
/** A larger amount has no exact `Money` value. */
const optionalDecimalSchema = z
  .string()
  .regex(/^-?\d{1,11}(\.\d+)?$/)
  .optional();

/** A field is absent when it does not apply to the row's category. */
const salesLineSchema = z.object({
  line_item_type: z.string(),
  package_sale_type: optionalStringSchema,
  primary_appid: optionalNumberSchema,
  appid: optionalNumberSchema,
  packageid: optionalNumberSchema,
  bundleid: optionalNumberSchema,
  platform: optionalStringSchema,
  country_code: optionalStringSchema,
  base_price: optionalStringSchema,
  sale_price: optionalStringSchema,
  combined_discount_id: optionalNumberSchema,
  total_discount_percentage: optionalNumberSchema,
  additional_revenue_share_tier: optionalNumberSchema,
  gross_units_sold: optionalNumberSchema,
  gross_units_returned: optionalNumberSchema,
  gross_units_activated: optionalNumberSchema,
  gross_sales_usd: optionalDecimalSchema,
  gross_returns_usd: optionalDecimalSchema,
  net_tax_usd: optionalDecimalSchema,
  net_sales_usd: optionalDecimalSchema,
});

export type SalesLine = z.output<typeof salesLineSchema>;

const responseSchema = z.object({
  // Required: a body without it must never replace stored rows.
  max_id: uint64Schema,
  results: createListSchema(salesLineSchema),
  country_info: createListSchema(countrySchema),
  package_info: createListSchema(
    z.object({ packageid: z.number(), package_name: z.string().default('') }),
  ),
  combined_discount_info: createListSchema(
    z.object({
      combined_discount_id: z.number(),
      total_discount_percentage: optionalNumberSchema,
    }),
  ),
});

/** Compiled, because a first check can parse 720,000 lines. */
export const salesPageSchema = z.compile(
  z.object({ response: responseSchema }),
);
