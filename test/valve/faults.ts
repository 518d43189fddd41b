import type { FakeResponse } from './types';

export const FAULT_RESPONSES = {
  forbidden: {
    status: 403,
    body: '<html><body><h1>Forbidden</h1></body></html>',
  },
  rateLimited: { status: 429, body: { response: {} } },
  serverError: {
    status: 500,
    body: '<html><body><h1>Internal Server Error</h1></body></html>',
  },
  htmlBody: {
    status: 200,
    body: '<html><body>Sign in to this network</body></html>',
  },
} satisfies Record<string, FakeResponse>;

/** A response to send instead, or a failure of the transport. */
export type Fault =
  | FakeResponse
  | 'truncatedBody'
  | 'timeout'
  | 'connectionError';
