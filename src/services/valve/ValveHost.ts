import type { AxiosAdapter, AxiosResponse } from 'axios';
import type { z } from 'zod';
import { MAX_CLOCK_SKEW_MS } from '../../config/limits';
import { AppError, type ErrorCode } from '../../domain/AppError';
import { HostRetryPolicy, type RetryOptions } from './HostRetryPolicy';
import { type QueryParameters, sendRequest } from './sendRequest';

/** The `x-eresult` value with which a `Service` interface reports a rate limit. */
const ERESULT_RATE_LIMITED = '84';

/** In characters; about 1,500 sales rows. */
const LARGE_BODY_LENGTH = 1_000_000;

export interface HostOptions extends RetryOptions {
  httpAdapter: AxiosAdapter;
}

interface Endpoint<Body> {
  path: string;
  schema: z.ZodType<Body>;
  /** A status besides 200 whose body also matches `schema`. */
  emptyStatus?: number;
}

/** One of Valve's hosts. Only the instance given an `apiKey` sends it. */
export class ValveHost {
  private readonly retryPolicy: HostRetryPolicy;

  constructor(
    private readonly origin: string,
    private readonly options: HostOptions,
    private readonly apiKey?: string,
  ) {
    this.retryPolicy = new HostRetryPolicy(options);
  }

  fetchBody<Body>(
    endpoint: Endpoint<Body>,
    params: QueryParameters,
  ): Promise<Body> {
    const { httpAdapter, signal } = this.options;
    const url = this.origin + endpoint.path;
    const allParams = this.apiKey ? { key: this.apiKey, ...params } : params;
    return this.retryPolicy.runWithRetries(async () => {
      const response = await sendRequest(httpAdapter, url, allParams, signal);
      const errorCode = this.getStatusErrorCode(response);
      if (errorCode && response.status !== endpoint.emptyStatus) {
        throw new AppError(
          errorCode,
          `${url} answered with status=${response.status}`,
        );
      }
      const body = await this.parseBody(endpoint, response.data);
      if (this.apiKey) {
        this.verifyClock(response);
      }
      return body;
    });
  }

  private async parseBody<Body>(
    { path, schema }: Endpoint<Body>,
    text: string,
  ): Promise<Body> {
    try {
      const json: unknown = JSON.parse(text);
      await this.yieldIfLarge(text);
      const body = schema.parse(json);
      await this.yieldIfLarge(text);
      return body;
    } catch {
      // A parser's message quotes the body, and an error page can echo the API key.
      throw new AppError(
        'malformedResponse',
        `Body of ${path} does not match its schema`,
      );
    }
  }

  /** Lets touches and other responses through between the steps of parsing `text`. */
  private async yieldIfLarge(text: string): Promise<void> {
    if (text.length > LARGE_BODY_LENGTH) {
      await this.options.clock.waitForDelay(0);
    }
  }

  private getStatusErrorCode({
    status,
    headers,
  }: AxiosResponse): ErrorCode | null {
    if (status === 401 || status === 403) {
      return this.apiKey ? 'keyRejected' : 'hostRefused';
    }
    if (
      status === 429 ||
      status === 420 ||
      headers['x-eresult'] === ERESULT_RATE_LIMITED
    ) {
      return 'rateLimited';
    }
    if (status >= 500) {
      return 'serverError';
    }
    return status === 200 ? null : 'malformedResponse';
  }

  /** A wrong phone date would prune valid days and store future days as zeros. */
  private verifyClock({ headers }: AxiosResponse): void {
    const skewMs =
      this.options.clock.getTime() - Date.parse(String(headers.date));
    if (Math.abs(skewMs) > MAX_CLOCK_SKEW_MS) {
      throw new AppError(
        'clockMismatch',
        `Clock differs from the Date header by skewMs=${skewMs}`,
      );
    }
  }
}
