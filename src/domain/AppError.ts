export const ERROR_CODES = [
  // Requests
  'offline',
  'timeout',
  'rateLimited',
  'serverError',
  'hostRefused',
  'malformedResponse',
  'salesPageLimit',
  'clockMismatch',
  // API key
  'keyFormat',
  'keyMissing',
  'keyRejected',
  'keychainUnavailable',
  'noSalesAccess',
  // Games and plans
  'notInAccount',
  'duplicateGame',
  'gameLimit',
  'proRequired',
  'billingUnavailable',
  // Checks that end early
  'cancelled',
  'deadlineReached',
  'interrupted',
  // Storage
  'storageReadFailed',
  'storageWriteFailed',
  'storedValueLimit',
  'userDataUnreadable',
  'reportUnreadable',
  'newerFormat',
  // Other
  'exportRowLimit',
  'exportFailed',
  'linkFailed',
  'previewMode',
  'unexpected',
] as const;

export type ErrorCode = (typeof ERROR_CODES)[number];

/**
 * An expected failure. `code` selects the text that users see; `message` is for
 * developers and must never contain the API key or a request URL.
 */
export class AppError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string) {
    super(message);
    this.name = 'AppError';
    this.code = code;
  }
}

export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof AppError ? error.code : 'unexpected';
}
