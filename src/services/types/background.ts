import type { Unsubscribe } from './device';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface Push {
  requestPermission(): Promise<NotificationPermission>;
  /** Reads the permission without a prompt. */
  getPermission(): Promise<NotificationPermission>;
  getToken(): Promise<string | null>;
  onToken(listener: (token: string) => void): Unsubscribe;
}

export interface AlertNotification {
  /** Posting the same `id` again replaces the notification. */
  id: string;
  appId: number;
  title: string;
  body: string;
}

export interface Notifications {
  postAlert(alert: AlertNotification): Promise<void>;
  removeDeliveredAlerts(): Promise<void>;
  /** Also reports, once, the press that launched the app. */
  onAlertPress(listener: (appId: number) => void): Unsubscribe;
}

export interface BackgroundScheduler {
  /** Schedules `task` at most hourly. Resolves even if the system forbids it. */
  start(task: () => Promise<void>): Promise<void>;
  /** May be called from inside `task`; takes effect once `task` has finished. */
  stop(): Promise<void>;
  /** True when a system setting forbids background work for this app. */
  isRestricted(): Promise<boolean>;
}
