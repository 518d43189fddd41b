import notifee, {
  AuthorizationStatus,
  type NotificationSettings,
} from '@notifee/react-native';
import noop from 'lodash/noop';
import { Platform } from 'react-native';
import type { NotificationPermission, Push } from '../services/types';
import { convertErrors } from './convertErrors';
import { ALERT_CHANNEL_ID } from './notifications';

const ANDROID_13_API_LEVEL = 33;

/** Alerts are local notifications, so the app registers for no push token. */
export function createPush(): Push {
  // Android 13 also reports DENIED before its first prompt, so only a request
  // shows that the user has refused.
  let isDenialAmbiguous =
    Platform.OS === 'android' && Platform.Version >= ANDROID_13_API_LEVEL;

  async function convertSettings({
    authorizationStatus,
  }: NotificationSettings): Promise<NotificationPermission> {
    if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
      return 'undetermined';
    }
    if (authorizationStatus === AuthorizationStatus.DENIED) {
      return isDenialAmbiguous ? 'undetermined' : 'denied';
    }
    const isChannelBlocked = await notifee.isChannelBlocked(ALERT_CHANNEL_ID);
    return isChannelBlocked ? 'denied' : 'granted';
  }

  return {
    requestPermission: () =>
      convertErrors('unexpected', 'requestPermission', async () => {
        const settings = await notifee.requestPermission({
          badge: false,
          carPlay: false,
        });
        isDenialAmbiguous = false;
        return convertSettings(settings);
      }),
    getPermission: () =>
      convertErrors('unexpected', 'getPermission', async () =>
        convertSettings(await notifee.getNotificationSettings()),
      ),
    getToken: async () => null,
    onToken: () => noop,
  };
}
