import axios, {
  type AxiosAdapter,
  AxiosError,
  type AxiosResponse,
  isAxiosError,
} from 'axios';
import { REQUEST_TIMEOUT_MS } from '../../config/limits';
import { AppError, type ErrorCode } from '../../domain/AppError';

export type QueryParameters = Record<string, string | number | boolean>;

const TIMEOUT_CODES = [AxiosError.ECONNABORTED, AxiosError.ETIMEDOUT];

function getTransportErrorCode(error: unknown): ErrorCode {
  if (axios.isCancel(error)) {
    return 'cancelled';
  }
  const isTimeout =
    isAxiosError(error) && TIMEOUT_CODES.some(code => code === error.code);
  return isTimeout ? 'timeout' : 'offline';
}

/** Sends one GET request and resolves with a text body for every status. */
export async function sendRequest(
  adapter: AxiosAdapter,
  url: string,
  params: QueryParameters,
  signal?: AbortSignal,
): Promise<AxiosResponse<string>> {
  try {
    return await axios.request<string>({
      url,
      adapter,
      params,
      signal,
      timeout: REQUEST_TIMEOUT_MS,
      responseType: 'text',
      validateStatus: null,
      withCredentials: false,
      maxRedirects: 0,
    });
  } catch (error) {
    // An axios error holds `params`, including the API key, so it is discarded.
    const code = getTransportErrorCode(error);
    throw new AppError(code, `Request to ${url} ended with ${code}`);
  }
}
