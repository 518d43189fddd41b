import type { AxiosAdapter } from 'axios';
import type { BackgroundScheduler, Notifications, Push } from './background';
import type { Billing } from './billing';
import type {
  AppLifecycle,
  Clock,
  DatePicker,
  FileSharing,
  Keychain,
  KeyValueStorage,
  NetworkStatus,
  SystemLinks,
} from './device';
import type { Widget } from './widget';

export type * from './background';
export type * from './billing';
export type * from './device';
export type * from './widget';

/** Everything outside JavaScript that the app uses. Entry points inject it. */
export interface Services {
  httpAdapter: AxiosAdapter;
  storage: KeyValueStorage;
  keychain: Keychain;
  billing: Billing;
  push: Push;
  notifications: Notifications;
  scheduler: BackgroundScheduler;
  fileSharing: FileSharing;
  widget: Widget;
  network: NetworkStatus;
  lifecycle: AppLifecycle;
  clock: Clock;
  links: SystemLinks;
  DatePicker: DatePicker;
}
