import uniq from 'lodash/uniq';
import { z } from 'zod';
import { createListSchema, dateSchema, uint64Schema } from './fieldSchemas';
import type { ChangedDates } from './types';
import type { ValveHost } from './ValveHost';

/** Requests every date in the account's history. */
export const INITIAL_WATERMARK = '0';

const responseSchema = z
  .object({
    dates: createListSchema(dateSchema),
    result_highwatermark: uint64Schema.optional(),
  })
  .refine(
    response =>
      response.result_highwatermark !== undefined ||
      response.dates.length === 0,
  );

const CHANGED_DATES_ENDPOINT = {
  path: '/IPartnerFinancialsService/GetChangedDatesForPartner/v001/',
  schema: z.compile(z.object({ response: responseSchema })),
};

export async function fetchChangedDates(
  host: ValveHost,
  highWatermark: string,
): Promise<ChangedDates | null> {
  const { response } = await host.fetchBody(CHANGED_DATES_ENDPOINT, {
    highwatermark: highWatermark,
    include_view_grants: true,
  });
  return response.result_highwatermark === undefined
    ? null
    : {
        dates: uniq(response.dates),
        highWatermark: response.result_highwatermark,
      };
}
