import type {
  AlertNotification,
  BackgroundScheduler,
  Notifications,
  Unsubscribe,
  Widget,
  WidgetSnapshot,
} from '../src/services/types';
import { Listeners } from './Listeners';

export class FakeNotifications implements Notifications {
  deliveredAlerts: AlertNotification[] = [];
  readonly pressListeners = new Listeners<number>();
  readonly deliveryListeners = new Listeners();

  async postAlert(alert: AlertNotification): Promise<void> {
    this.deliveredAlerts = [...this.deliveredAlerts, alert];
    this.deliveryListeners.emitValue();
  }

  async removeDeliveredAlerts(): Promise<void> {
    this.deliveredAlerts = [];
    this.deliveryListeners.emitValue();
  }

  onAlertPress(listener: (appId: number) => void): Unsubscribe {
    return this.pressListeners.addListener(listener);
  }
}

export class FakeScheduler implements BackgroundScheduler {
  task: (() => Promise<void>) | null = null;
  isRestrictedBySystem = false;

  async start(task: () => Promise<void>): Promise<void> {
    this.task = task;
  }

  async stop(): Promise<void> {
    this.task = null;
  }

  async isRestricted(): Promise<boolean> {
    return this.isRestrictedBySystem;
  }
}

export class FakeWidget implements Widget {
  snapshot: WidgetSnapshot | null = null;
  readonly pressListeners = new Listeners<number>();

  async publishSnapshot(snapshot: WidgetSnapshot): Promise<void> {
    this.snapshot = snapshot;
  }

  onWidgetPress(listener: (appId: number) => void): Unsubscribe {
    return this.pressListeners.addListener(listener);
  }
}
