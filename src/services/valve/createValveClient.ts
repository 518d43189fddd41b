import {
  PARTNER_API_ORIGIN,
  PUBLIC_API_ORIGIN,
  STORE_ORIGIN,
} from '../../config/hosts';
import { fetchChangedDates } from './changedDates';
import { fetchCurrentPlayers, fetchNews, fetchReviews } from './community';
import { fetchListing } from './listing';
import { fetchSales } from './sales';
import type { ValveClient } from './types';
import { type HostOptions, ValveHost } from './ValveHost';
import { fetchWishlist } from './wishlist';

/** A client serves one check or lookup: a host that it stops stays stopped. */
export function createValveClient(
  apiKey: string,
  options: HostOptions,
): ValveClient {
  const partnerHost = new ValveHost(PARTNER_API_ORIGIN, options, apiKey);
  const publicHost = new ValveHost(PUBLIC_API_ORIGIN, options);
  const storeHost = new ValveHost(STORE_ORIGIN, options);
  return {
    fetchChangedDates: highWatermark =>
      fetchChangedDates(partnerHost, highWatermark),
    fetchSales: (date, appIds) => fetchSales(partnerHost, date, appIds),
    fetchWishlist: (appId, date) => fetchWishlist(partnerHost, appId, date),
    fetchListing: appId => fetchListing(storeHost, appId),
    fetchReviews: (appId, isFree) => fetchReviews(publicHost, appId, isFree),
    fetchCurrentPlayers: appId => fetchCurrentPlayers(publicHost, appId),
    fetchNews: appId => fetchNews(publicHost, appId),
  };
}
