import { z } from 'zod';

/** 64-bit integers arrive as strings, and stay strings. */
export const uint64Schema = z.union([
  z.string().regex(/^\d+$/),
  z.int().nonnegative().transform(String),
]);

/** Valve writes dates with slashes or hyphens, depending on the method. */
export const dateSchema = z
  .string()
  .transform(text => text.replaceAll('/', '-'))
  .pipe(z.iso.date());

export const countSchema = z.int().default(0);

export const countrySchema = z.object({
  country_code: z.string().default(''),
  country_name: z.string().default(''),
  region: z.string().default(''),
});

/** `Service` interfaces omit an empty list. */
export function createListSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodDefault<z.ZodArray<Item>> {
  return z.array(itemSchema).default([]);
}
