import { setImmediate as flushPromises } from 'node:timers/promises';
import Notifee, { EventType } from '@notifee/react-native';
import { NotifeeNotifications } from './notifications';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const notifee = jest.mocked(Notifee);
const ALERT = {
  id: 'alert-440',
  appId: 440,
  title: 'Lantern Vale',
  body: '231 wishlist adds today (GMT).',
};
const NOTIFICATION = { data: { appId: '440', deliveryId: 'delivery-1' } };
const PRESS = { type: EventType.PRESS, detail: { notification: NOTIFICATION } };
const INITIAL_NOTIFICATION = {
  notification: NOTIFICATION,
  pressAction: { id: 'default' },
};

const listener = jest.fn();
let notifications: NotifeeNotifications;

beforeEach(() => {
  jest.clearAllMocks();
  notifee.getInitialNotification.mockResolvedValue(null);
  notifications = new NotifeeNotifications();
  notifications.registerEventHandlers();
});

it('creates the channel before it displays the alert', async () => {
  await notifications.postAlert(ALERT);

  expect(notifee.createChannel.mock.invocationCallOrder[0]).toBeLessThan(
    notifee.displayNotification.mock.invocationCallOrder[0]!,
  );
});

it('displays an alert that opens the app', async () => {
  await notifications.postAlert(ALERT);

  expect(notifee.displayNotification.mock.lastCall?.[0]).toMatchObject({
    id: 'alert-440',
    title: 'Lantern Vale',
    body: '231 wishlist adds today (GMT).',
    android: {
      channelId: 'wishlist-alerts',
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
    },
  });
});

it('converts a display failure to an AppError', async () => {
  notifee.displayNotification.mockRejectedValueOnce(new Error('Invalid icon'));

  await expect(notifications.postAlert(ALERT)).rejects.toMatchObject({
    name: 'AppError',
  });
});

it('removes delivered alerts', async () => {
  await notifications.removeDeliveredAlerts();

  expect(notifee.cancelDisplayedNotifications).toHaveBeenCalledWith();
});

it('reports a press on each delivery of the same alert ID', async () => {
  notifications.onAlertPress(listener);
  await notifications.postAlert(ALERT);
  await notifications.postAlert(ALERT);

  for (const [notification] of notifee.displayNotification.mock.calls) {
    notifee.onForegroundEvent.mock.lastCall?.[0]({
      ...PRESS,
      detail: { notification },
    });
  }

  expect(listener.mock.calls).toEqual([[440], [440]]);
});

it('reports a background press that precedes the subscription', async () => {
  await notifee.onBackgroundEvent.mock.lastCall?.[0](PRESS);

  notifications.onAlertPress(listener);

  expect(listener.mock.calls).toEqual([[440]]);
});

it('reports the press that launched the app', async () => {
  notifee.getInitialNotification.mockResolvedValue(INITIAL_NOTIFICATION);

  notifications.onAlertPress(listener);
  await flushPromises();

  expect(listener.mock.calls).toEqual([[440]]);
});

it('reports the launching press once when it also arrives as an event', async () => {
  notifee.getInitialNotification.mockResolvedValue(INITIAL_NOTIFICATION);
  notifications.onAlertPress(listener);
  await flushPromises();

  notifee.onForegroundEvent.mock.lastCall?.[0](PRESS);

  expect(listener).toHaveBeenCalledTimes(1);
});

it('ignores a dismissal', () => {
  notifications.onAlertPress(listener);

  notifee.onForegroundEvent.mock.lastCall?.[0]({
    ...PRESS,
    type: EventType.DISMISSED,
  });

  expect(listener).not.toHaveBeenCalled();
});
