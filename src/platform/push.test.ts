import Notifee, {
  AuthorizationStatus,
  type NotificationSettings,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { createPush } from './push';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const notifee = jest.mocked(Notifee);

function setAuthorizationStatus(
  authorizationStatus: AuthorizationStatus,
): void {
  const settings = { authorizationStatus } as NotificationSettings;
  notifee.getNotificationSettings.mockResolvedValue(settings);
  notifee.requestPermission.mockResolvedValue(settings);
}

beforeEach(() => jest.resetAllMocks());
afterEach(() => jest.restoreAllMocks());

it.each([
  [AuthorizationStatus.NOT_DETERMINED, 'undetermined'],
  [AuthorizationStatus.DENIED, 'denied'],
  [AuthorizationStatus.AUTHORIZED, 'granted'],
  [AuthorizationStatus.PROVISIONAL, 'granted'],
])('converts authorizationStatus=%d to %s', async (status, expected) => {
  setAuthorizationStatus(status);

  expect(await createPush().getPermission()).toBe(expected);
});

it('reads the permission without a prompt', async () => {
  setAuthorizationStatus(AuthorizationStatus.NOT_DETERMINED);

  await createPush().getPermission();

  expect(notifee.requestPermission).not.toHaveBeenCalled();
});

it('converts a request failure to an AppError', async () => {
  notifee.requestPermission.mockRejectedValue(new Error('No activity'));

  await expect(createPush().requestPermission()).rejects.toMatchObject({
    name: 'AppError',
  });
});

it('has no push token', async () => {
  expect(await createPush().getToken()).toBeNull();
});

describe('on Android 13', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(33);
  });

  it('reports DENIED as undetermined before a request', async () => {
    setAuthorizationStatus(AuthorizationStatus.DENIED);

    expect(await createPush().getPermission()).toBe('undetermined');
  });

  it('reports DENIED as denied after a request', async () => {
    setAuthorizationStatus(AuthorizationStatus.DENIED);
    const push = createPush();

    await push.requestPermission();

    expect(await push.getPermission()).toBe('denied');
  });

  it('reports a blocked alert channel as denied', async () => {
    setAuthorizationStatus(AuthorizationStatus.AUTHORIZED);
    notifee.isChannelBlocked.mockResolvedValue(true);

    expect(await createPush().getPermission()).toBe('denied');
  });
});
