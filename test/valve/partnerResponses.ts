import compact from 'lodash/compact';
import groupBy from 'lodash/groupBy';
import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';
import { DISCOUNT_ID_OFFSET, PACKAGE_ID_FACTOR } from './buildSalesLine';
import { getCountry } from './countries';
import type { FakeAccount, FakeRequest, FakeWishlistLine } from './types';

type Params = FakeRequest['params'];

/** `Service` interfaces omit an empty list. */
function omitIfEmpty<Item>(list: Item[]): Item[] | undefined {
  return list.length > 0 ? list : undefined;
}

function buildCountryInfo(countryCode: string): object {
  const { name, region } = getCountry(countryCode);
  return { country_code: countryCode, country_name: name, region };
}

function buildPackageInfo(account: FakeAccount, packageid: number): object {
  const packageIndex = packageid % PACKAGE_ID_FACTOR;
  const app = account.apps.find(
    ({ appId }) => appId === Math.floor(packageid / PACKAGE_ID_FACTOR),
  );
  return {
    packageid,
    package_name:
      packageIndex === 0 ? app?.name : `${app?.name} DLC ${packageIndex}`,
  };
}

/** Every fake game is shared by a publisher, so sales need view grants. */
function hasViewGrants(params: Params): boolean {
  return (
    params.include_view_grants === 'true' || params.include_view_grants === '1'
  );
}

export function buildChangedDatesResponse(
  account: FakeAccount,
  params: Params,
): object {
  const changes = account.listChangedDates(Number(params.highwatermark));
  if (!changes) {
    return {};
  }
  const dates = hasViewGrants(params)
    ? changes.dates.map(date => date.replaceAll('-', '/'))
    : [];
  // With view grants, a date is listed once for each partner.
  return {
    dates: omitIfEmpty([...dates, ...dates]),
    result_highwatermark: String(changes.highWatermark),
  };
}

export function buildSalesResponse(
  account: FakeAccount,
  params: Params,
  pageSize: number,
): object {
  const { date = '' } = params;
  const offset = Number(params.highwatermark_id);
  const allLines = hasViewGrants(params) ? account.listSalesLines(date) : [];
  const lines = allLines.slice(offset, offset + pageSize);
  const packageIds = compact(uniq(lines.map(line => line.packageid)));
  const discountIds = compact(
    uniq(lines.map(line => line.combined_discount_id)),
  );
  return {
    results: omitIfEmpty(lines.map(line => ({ date, ...line }))),
    country_info: omitIfEmpty(
      uniq(lines.map(line => line.country_code)).map(buildCountryInfo),
    ),
    package_info: omitIfEmpty(
      packageIds.map(packageId => buildPackageInfo(account, packageId)),
    ),
    combined_discount_info: omitIfEmpty(
      discountIds.map(id => ({
        combined_discount_id: id,
        total_discount_percentage: id - DISCOUNT_ID_OFFSET,
      })),
    ),
    max_id: String(offset + lines.length),
  };
}

function buildCounters(lines: FakeWishlistLine[]): object {
  const adds = sumBy(lines, 'adds');
  return {
    wishlist_adds: adds,
    wishlist_deletes: sumBy(lines, 'deletes'),
    wishlist_purchases: sumBy(lines, 'purchases'),
    wishlist_gifts: sumBy(lines, 'gifts'),
    // Only some players set a platform preference.
    wishlist_adds_windows: Math.floor(adds * 0.5),
    wishlist_adds_mac: Math.floor(adds * 0.1),
    wishlist_adds_linux: Math.floor(adds * 0.05),
  };
}

export function buildWishlistResponse(
  account: FakeAccount,
  { appid, date = '' }: Params,
): object {
  const app = account.apps.find(({ appId }) => appId === Number(appid));
  if (!app) {
    return {};
  }
  const lines =
    date < app.firstWishlistDate
      ? []
      : account.listWishlistLines(app.appId, date);
  if (lines.length === 0) {
    return { app_min_date: app.firstWishlistDate };
  }
  const linesByLanguage = groupBy(
    lines,
    line => getCountry(line.countryCode).language,
  );
  return {
    appid: app.appId,
    date,
    wishlist_summary: buildCounters(lines),
    country_summary: lines.map(line => ({
      ...buildCountryInfo(line.countryCode),
      summary_actions: buildCounters([line]),
    })),
    language_summary: Object.entries(linesByLanguage).map(
      ([name, languageLines], index) => ({
        language: index,
        language_name: name,
        summary_actions: buildCounters(languageLines),
      }),
    ),
    app_min_date: app.firstWishlistDate,
  };
}
