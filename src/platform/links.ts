import { Linking } from 'react-native';
import type { SystemLinks } from '../services/types';
import { convertErrors } from './convertErrors';

export const links: SystemLinks = {
  openUrl: url =>
    convertErrors('linkFailed', 'openUrl', () => Linking.openURL(url)),
  openAppSettings: () =>
    convertErrors('linkFailed', 'openAppSettings', () =>
      Linking.openSettings(),
    ),
};
