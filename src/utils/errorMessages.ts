import { SECOND_MS } from '../config/durations';
import {
  MAX_EXPORT_ROW_COUNT,
  MAX_SALES_PAGE_COUNT,
  MAX_STORED_VALUE_BYTES,
  PRO_GAME_LIMIT,
  REQUEST_TIMEOUT_MS,
} from '../config/limits';
import { type ErrorCode, getErrorCode } from '../domain/AppError';
import { type AmountProblem, MAX_AMOUNT } from '../domain/input/parseAmount';
import { formatCount } from './formatNumbers';

/** What happened and what to do next, in the user's words. */
export const ERROR_MESSAGES: Record<ErrorCode, string> = {
  offline: 'Can’t reach Valve. Check your internet connection and try again.',
  timeout: `Valve didn’t answer within ${
    REQUEST_TIMEOUT_MS / SECOND_MS
  } seconds. Try again in a few minutes.`,
  rateLimited: 'Valve is busy. Try again in a few minutes.',
  serverError: 'Valve is unavailable right now. Try again in a few minutes.',
  hostRefused:
    'Steam is refusing store requests from this network. Try again later.',
  malformedResponse:
    'Valve sent an answer that we couldn’t read. Try again in a few minutes.',
  salesPageLimit: `A sales day has more than ${MAX_SALES_PAGE_COUNT} pages, the most that Launchtally loads. Read that day in Steamworks.`,
  clockMismatch:
    'This phone’s date differs from Valve’s by more than a day. Check the phone’s date and try again.',
  keyFormat:
    'A Financial API key has 32 characters: the digits 0–9 and the letters A–F. Copy it again from Steamworks.',
  keyMissing:
    'There is no key on this phone. Connect your key to load reports.',
  keyRejected:
    'Valve rejected this key. Check that it comes from a Financial API Group and that its IP allowlist includes this network.',
  keychainUnavailable:
    'This phone’s keychain is unavailable. Unlock the phone and try again.',
  noSalesAccess:
    'This key returns no sales. If your games have sold copies, check in Steamworks that the key belongs to a Financial API Group.',
  notInAccount:
    'A game is not in this partner account. Remove it, or connect the key of its account.',
  duplicateGame: 'You already track this game.',
  gameLimit: `Launchtally tracks up to ${PRO_GAME_LIMIT} games. Remove one to add another.`,
  proRequired: 'This is part of Launchtally Pro. See the plans in Settings.',
  billingUnavailable:
    'The store is unavailable right now. Your plan has not changed; please try later.',
  cancelled:
    'The check stopped because your games, key or mode changed. The next one continues from there.',
  deadlineReached:
    'The phone’s time for a background check ran out. The next check continues from there.',
  interrupted:
    'The app closed during the check. The next one continues from there.',
  storageReadFailed: 'Couldn’t read this phone’s storage. Try again.',
  storageWriteFailed:
    'Couldn’t save to this phone. Free some storage space and try again.',
  storedValueLimit: `Launchtally saves up to ${
    MAX_STORED_VALUE_BYTES / 1e6
  } MB for one day or list, and this one is larger. What was saved before is unchanged.`,
  userDataUnreadable:
    'Your saved games, events or goals can’t be read. Nothing has been changed or deleted.',
  reportUnreadable:
    'Some saved reports couldn’t be read. The next check loads them again.',
  newerFormat:
    'Your data was saved by a newer version of Launchtally. Update the app to open it. Nothing has been changed or deleted.',
  exportRowLimit: `An export holds up to ${formatCount(
    MAX_EXPORT_ROW_COUNT,
  )} rows. Choose fewer games or a shorter range.`,
  exportFailed:
    'Couldn’t create the file. Free some storage space and try again.',
  linkFailed: 'Couldn’t open that link.',
  previewMode: 'This is off in preview mode, which uses only sample data.',
  unexpected: 'Something went wrong. Try again.',
};

export function describeError(error: unknown): string {
  return ERROR_MESSAGES[getErrorCode(error)];
}

export const AMOUNT_MESSAGES: Record<AmountProblem, string> = {
  empty: 'Enter a number.',
  notNumber: 'Enter a number, such as 10,000.',
  ambiguous:
    'That could mean thousands or decimals. Type it without a thousands separator, such as 1250.',
  fractional: 'Enter a whole number.',
  notPositive: 'Enter a number above zero.',
  tooLarge: `Enter a number up to ${formatCount(MAX_AMOUNT)}.`,
};
