import notifee, {
  AndroidImportance,
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import uuid from 'react-native-uuid';
import type {
  AlertNotification,
  Notifications,
  Unsubscribe,
} from '../services/types';
import { convertErrors } from './convertErrors';
import { PressEmitter } from './PressEmitter';

export const ALERT_CHANNEL_ID = 'wishlist-alerts';

export class NotifeeNotifications implements Notifications {
  private readonly presses = new PressEmitter();
  private readonly pressedDeliveryIds = new Set<string>();

  /** Call before the app mounts: the press that launched it can arrive first. */
  registerEventHandlers(): void {
    notifee.onForegroundEvent(event => this.handleEvent(event));
    notifee.onBackgroundEvent(async event => this.handleEvent(event));
  }

  postAlert({ id, appId, title, body }: AlertNotification): Promise<void> {
    return convertErrors('unexpected', 'postAlert', async () => {
      await notifee.createChannel({
        id: ALERT_CHANNEL_ID,
        name: 'Wishlist alerts',
        importance: AndroidImportance.DEFAULT,
        sound: 'default',
      });
      await notifee.displayNotification({
        id,
        title,
        body,
        data: { appId: String(appId), deliveryId: uuid.v4() },
        android: {
          channelId: ALERT_CHANNEL_ID,
          smallIcon: 'ic_notification',
          // Without pressAction, a press does not open the app.
          pressAction: { id: 'default' },
        },
        ios: { sound: 'default' },
      });
    });
  }

  removeDeliveredAlerts(): Promise<void> {
    return convertErrors('unexpected', 'removeDeliveredAlerts', () =>
      notifee.cancelDisplayedNotifications(),
    );
  }

  onAlertPress(listener: (appId: number) => void): Unsubscribe {
    this.emitInitialPress();
    return this.presses.subscribe(listener);
  }

  private async emitInitialPress(): Promise<void> {
    // After a failure, the app opens on its usual first screen.
    const initial = await notifee.getInitialNotification().catch(() => null);
    this.emitPress(initial?.notification);
  }

  private handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) {
      this.emitPress(detail.notification);
    }
  }

  // One press can arrive both as an event and as the initial notification.
  private emitPress(notification: Notification | undefined): void {
    const { appId, deliveryId } = notification?.data ?? {};
    if (
      typeof deliveryId === 'string' &&
      !this.pressedDeliveryIds.has(deliveryId)
    ) {
      this.pressedDeliveryIds.add(deliveryId);
      this.presses.emit(Number(appId));
    }
  }
}

/** A singleton, because Notifee has one background handler per process. */
export const notifications = new NotifeeNotifications();
