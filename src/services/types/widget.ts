import type { Timestamp } from '../../domain/types';
import type { Unsubscribe } from './device';

/** A widget shows `text` before `expiresAt`, and `expiredText` from then on. */
export interface ExpiringText {
  text: string;
  expiredText: string;
  expiresAt: Timestamp;
}

export interface WidgetFigure {
  /** Formatted, such as `231` or `$2,340`. */
  value: string;
  /** Such as `adds today · GMT`, then `adds Jan 9 · GMT`. */
  caption: ExpiringText;
}

export interface WidgetFigures {
  wishlistAdds: WidgetFigure;
  netSales: WidgetFigure;
  /** Such as `Checked 9:29 AM`, then `Checked Jan 9`. */
  checkTime: ExpiringText;
  /** Seven days of adds as fractions of the largest, oldest first. */
  barHeights: number[];
}

export interface WidgetGame {
  appId: number;
  name: string;
  /** Null until a check has loaded reports for the game. */
  figures: WidgetFigures | null;
}

/** Everything that the native widgets display. `games` is empty without Pro. */
export interface WidgetSnapshot {
  isPro: boolean;
  games: WidgetGame[];
}

export interface Widget {
  publishSnapshot(snapshot: WidgetSnapshot): Promise<void>;
  /** Also reports, once, the press that launched the app. */
  onWidgetPress(listener: (appId: number) => void): Unsubscribe;
}
