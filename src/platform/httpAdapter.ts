import axios, { type AxiosAdapter } from 'axios';

/**
 * XHR, because `fetch` settles through a JavaScript timer, and Android suspends
 * those in the background. Rejects with axios errors, which the Valve client
 * converts.
 */
export const httpAdapter: AxiosAdapter = config =>
  axios.getAdapter('xhr')({ ...config, withCredentials: false });
