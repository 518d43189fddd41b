import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { URL } from 'node:url';
import { AxiosHeaders } from 'axios';
import { type FakeValveAdapter, PARTNER_ORIGIN } from '../FakeValveAdapter';

export interface LoopbackServer {
  origin: string;
  stopServer(): Promise<void>;
}

function getValveOrigin(pathname: string): string {
  if (pathname.startsWith('/IPartnerFinancialsService/')) {
    return PARTNER_ORIGIN;
  }
  return pathname.startsWith('/api/')
    ? 'https://store.steampowered.com'
    : 'https://api.steampowered.com';
}

async function forwardRequest(
  valve: FakeValveAdapter,
  path: string,
  response: ServerResponse,
): Promise<void> {
  const { pathname, searchParams } = new URL(path, PARTNER_ORIGIN);
  const { status, headers, data } = await valve.sendRequest({
    url: getValveOrigin(pathname) + pathname,
    params: Object.fromEntries(searchParams),
    headers: new AxiosHeaders(),
  });
  response.writeHead(status, headers as Record<string, string>).end(data);
}

/** Serves the fake's three hosts on one free port of 127.0.0.1. */
export async function startLoopbackServer(
  valve: FakeValveAdapter,
): Promise<LoopbackServer> {
  const server = createServer((request, response) => {
    forwardRequest(valve, request.url ?? '', response).catch(() =>
      response.destroy(),
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async stopServer() {
      await once(server.close(), 'close');
    },
  };
}
