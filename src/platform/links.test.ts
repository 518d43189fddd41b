import { Linking } from 'react-native';
import { links } from './links';

const STORE_URL = 'https://store.steampowered.com/app/440';

it('passes the URL to the system', async () => {
  await links.openUrl(STORE_URL);

  expect(Linking.openURL).toHaveBeenCalledWith(STORE_URL);
});

it('converts an openURL failure to linkFailed', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No activity'));

  await expect(links.openUrl(STORE_URL)).rejects.toMatchObject({
    code: 'linkFailed',
  });
});

it('converts an openSettings failure to linkFailed', async () => {
  jest
    .mocked(Linking.openSettings)
    .mockRejectedValueOnce(new Error('No activity'));

  await expect(links.openAppSettings()).rejects.toMatchObject({
    code: 'linkFailed',
  });
});
