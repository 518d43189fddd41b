import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from './durations';

export const RETENTION_DAY_COUNT = 90;
export const FREE_GAME_LIMIT = 1;
export const PRO_GAME_LIMIT = 50;

export const MAX_GAME_NAME_LENGTH = 80;
export const MAX_EVENT_TITLE_LENGTH = 80;
export const MAX_EVENT_NOTE_LENGTH = 500;
export const MAX_EXPORT_ROW_COUNT = 250_000;

export const MAX_STORED_VALUE_BYTES = 1_500_000;
export const MAX_STORAGE_KEYS_PER_CALL = 500;
export const MAX_CHECK_RUN_COUNT = 20;
export const MAX_NEWS_ITEM_COUNT = 10;

export const REQUEST_TIMEOUT_MS = 20 * SECOND_MS;
export const RETRY_DELAYS_MS = [2 * SECOND_MS, 4 * SECOND_MS, 8 * SECOND_MS];
export const MAX_CONCURRENT_REQUEST_COUNT = 4;
export const MAX_CONSECUTIVE_FAILURE_COUNT = 4;
export const MAX_SALES_PAGE_COUNT = 200;
export const MAX_CLOCK_SKEW_MS = DAY_MS;
export const STORE_DATA_MAX_AGE_MS = HOUR_MS;

export const BACKGROUND_CHECK_INTERVAL_MS = 60 * MINUTE_MS;
export const BACKGROUND_CHECK_DEADLINE_MS = 25 * SECOND_MS;
