import type { z } from 'zod';
import type { DimensionLabels } from '../../domain/types';
import type { countrySchema } from './fieldSchemas';

export function convertCountryLabels(
  countries: z.output<typeof countrySchema>[],
): DimensionLabels['countries'] {
  const labels: DimensionLabels['countries'] = {};
  for (const country of countries) {
    if (country.country_code && country.country_name) {
      labels[country.country_code] = {
        name: country.country_name,
        region: country.region,
      };
    }
  }
  return labels;
}
