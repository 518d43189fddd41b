import {
  type AxiosAdapter,
  AxiosError,
  CanceledError,
  type InternalAxiosRequestConfig,
} from 'axios';
import isMatch from 'lodash/isMatch';
import mapValues from 'lodash/mapValues';
import type { Clock } from '../src/services/types';
import { type Fault, FAULT_RESPONSES } from './valve/faults';
import {
  buildChangedDatesResponse,
  buildSalesResponse,
  buildWishlistResponse,
} from './valve/partnerResponses';
import {
  buildAppDetailsResponse,
  buildNewsResponse,
  buildPlayersResponse,
  buildReviewsResponse,
} from './valve/publicResponses';
import type {
  FakeAccount,
  FakeApp,
  FakeRequest,
  FakeResponse,
} from './valve/types';

export const PARTNER_ORIGIN = 'https://partner.steam-api.com';

// Written out here, so that a wrong URL in the client gets a 404.
const FINANCIALS_URL = `${PARTNER_ORIGIN}/IPartnerFinancialsService`;
const METHODS_BY_URL: Record<string, string> = {
  [`${FINANCIALS_URL}/GetChangedDatesForPartner/v001/`]:
    'GetChangedDatesForPartner',
  [`${FINANCIALS_URL}/GetDetailedSales/v001/`]: 'GetDetailedSales',
  [`${FINANCIALS_URL}/GetAppWishlistReporting/v001/`]:
    'GetAppWishlistReporting',
  'https://store.steampowered.com/api/appdetails': 'appdetails',
  'https://api.steampowered.com/IUserReviewsService/GetAppReviews/v1/':
    'GetAppReviews',
  'https://api.steampowered.com/ISteamUserStats/GetNumberOfCurrentPlayers/v1/':
    'GetNumberOfCurrentPlayers',
  'https://api.steampowered.com/ISteamNews/GetNewsForApp/v2/': 'GetNewsForApp',
};

/** Valve's three hosts behind an axios adapter. It opens no connection. */
export class FakeValveAdapter {
  /** Keyed by API key. */
  readonly accounts = new Map<string, FakeAccount>();
  requests: FakeRequest[] = [];
  latencyMs = 0;
  salesPageSize = 1000;
  /** Added to the clock's time in the Date header. */
  serverTimeOffsetMs = 0;
  getFault: (request: FakeRequest) => Fault | undefined = () => undefined;

  constructor(private readonly clock: Clock) {}

  get partnerRequests(): FakeRequest[] {
    return this.requests.filter(({ origin }) => origin === PARTNER_ORIGIN);
  }

  listRequests(method: string): FakeRequest[] {
    return this.requests.filter(request => request.method === method);
  }

  /** Answers each request that matches `pattern` with `fault`. */
  setFault(fault: Fault, pattern: Partial<FakeRequest> = {}): void {
    this.getFault = request => (isMatch(request, pattern) ? fault : undefined);
  }

  clearFault(): void {
    this.getFault = () => undefined;
  }

  readonly sendRequest: AxiosAdapter = async config => {
    const request = this.recordRequest(config);
    const fault = this.getFault(request);
    const signal = config.signal as AbortSignal | undefined;
    const delayMs = fault === 'timeout' ? config.timeout ?? 0 : this.latencyMs;
    if (delayMs > 0) {
      await this.clock.waitForDelay(delayMs, signal);
    }
    if (signal?.aborted) {
      throw new CanceledError();
    }
    if (fault === 'timeout' || fault === 'connectionError') {
      throw new AxiosError(
        fault,
        fault === 'timeout' ? AxiosError.ECONNABORTED : AxiosError.ERR_NETWORK,
        config,
      );
    }
    const { status, body, headers } =
      typeof fault === 'object' ? fault : this.buildResponse(request);
    const text = typeof body === 'string' ? body : JSON.stringify(body);
    return {
      config,
      status,
      statusText: '',
      headers: {
        date: new Date(
          this.clock.getTime() + this.serverTimeOffsetMs,
        ).toUTCString(),
        ...headers,
      },
      data: fault === 'truncatedBody' ? text.slice(0, -2) : text,
    };
  };

  private recordRequest({
    url = '',
    params,
  }: InternalAxiosRequestConfig): FakeRequest {
    const request = {
      origin: url.split('/', 3).join('/'),
      method: METHODS_BY_URL[url] ?? url,
      params: mapValues(params as Record<string, unknown>, String),
      sentAt: this.clock.getTime(),
    };
    this.requests.push(request);
    return request;
  }

  private buildResponse(request: FakeRequest): FakeResponse {
    if (request.origin === PARTNER_ORIGIN) {
      return this.buildPartnerResponse(request);
    }
    const app = this.findApp(
      Number(request.params.appid ?? request.params.appids),
    );
    switch (request.method) {
      case 'appdetails':
        return buildAppDetailsResponse(app, request);
      case 'GetAppReviews':
        return buildReviewsResponse(app, request);
      case 'GetNumberOfCurrentPlayers':
        return buildPlayersResponse(app);
      case 'GetNewsForApp':
        return buildNewsResponse(app, request);
      default:
        return { status: 404, body: 'Not Found' };
    }
  }

  private buildPartnerResponse({ method, params }: FakeRequest): FakeResponse {
    const account = this.accounts.get(params.key?.toUpperCase() ?? '');
    if (!account) {
      return FAULT_RESPONSES.forbidden;
    }
    switch (method) {
      case 'GetChangedDatesForPartner':
        return {
          status: 200,
          body: { response: buildChangedDatesResponse(account, params) },
        };
      case 'GetDetailedSales':
        return {
          status: 200,
          body: {
            response: buildSalesResponse(account, params, this.salesPageSize),
          },
        };
      case 'GetAppWishlistReporting':
        return {
          status: 200,
          body: { response: buildWishlistResponse(account, params) },
        };
      default:
        return { status: 404, body: 'Not Found' };
    }
  }

  private findApp(appId: number): FakeApp | undefined {
    return [...this.accounts.values()]
      .flatMap(account => account.apps)
      .find(app => app.appId === appId);
  }
}
