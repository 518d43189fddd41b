import { MAX_SALES_PAGE_COUNT } from '../../config/limits';
import { AppError } from '../../domain/AppError';
import type { DimensionLabels, IsoDate, SalesRow } from '../../domain/types';
import { convertSalesLine, type DiscountPercentages } from './convertSalesLine';
import { convertCountryLabels } from './countryLabels';
import { salesPageSchema } from './salesSchema';
import type { SalesReport } from './types';
import type { ValveHost } from './ValveHost';

const SALES_ENDPOINT = {
  path: '/IPartnerFinancialsService/GetDetailedSales/v001/',
  schema: salesPageSchema,
};

/** Valve returns the whole account's rows; those of other apps are discarded. */
export async function fetchSales(
  host: ValveHost,
  pacificDate: IsoDate,
  appIds: number[],
): Promise<SalesReport> {
  const rowsByAppId = new Map<number, SalesRow[]>(
    appIds.map(appId => [appId, []]),
  );
  const labels: DimensionLabels = { countries: {}, packages: {} };
  const discounts: DiscountPercentages = new Map();
  const trackedPackageIds = new Set<number | undefined>();
  const sentPageCursors = new Set<string>();
  let pageCursor = '0';

  for (let pageIndex = 0; pageIndex < MAX_SALES_PAGE_COUNT; pageIndex++) {
    const { response: page } = await host.fetchBody(SALES_ENDPOINT, {
      date: pacificDate,
      highwatermark_id: pageCursor,
      include_view_grants: true,
    });
    for (const discount of page.combined_discount_info) {
      discounts.set(
        discount.combined_discount_id,
        discount.total_discount_percentage,
      );
    }
    for (const line of page.results) {
      // Package lines have no appid, and primary_appid is 0 when none is assigned.
      const rows = rowsByAppId.get(line.primary_appid || line.appid || 0);
      if (rows) {
        rows.push(convertSalesLine(line, discounts));
        trackedPackageIds.add(line.packageid);
      }
    }
    for (const { packageid, package_name } of page.package_info) {
      if (trackedPackageIds.has(packageid) && package_name) {
        labels.packages[packageid] = package_name;
      }
    }
    Object.assign(labels.countries, convertCountryLabels(page.country_info));

    // GetDetailedSales returns max_id equal to highwatermark_id on the last page.
    if (page.max_id === pageCursor) {
      return { rowsByAppId, labels };
    }
    if (sentPageCursors.has(page.max_id)) {
      throw new AppError(
        'malformedResponse',
        `max_id repeats an earlier page cursor for date=${pacificDate}`,
      );
    }
    sentPageCursors.add(pageCursor);
    pageCursor = page.max_id;
  }
  throw new AppError(
    'salesPageLimit',
    `Sales page count exceeds ${MAX_SALES_PAGE_COUNT} for date=${pacificDate}`,
  );
}
