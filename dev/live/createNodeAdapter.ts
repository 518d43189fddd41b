import axios, { type AxiosAdapter } from 'axios';

/** Node's HTTP adapter. `origin` replaces each of Valve's hosts. */
export function createNodeAdapter(origin: string | undefined): AxiosAdapter {
  const sendRequest = axios.getAdapter('http');
  if (!origin) {
    return sendRequest;
  }
  return config => {
    const { pathname } = new URL(config.url ?? '');
    // A proxy from the environment would receive the key in plain text.
    return sendRequest({
      ...config,
      url: new URL(pathname, origin).href,
      proxy: false,
    });
  };
}
