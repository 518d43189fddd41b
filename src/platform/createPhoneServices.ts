import { Platform } from 'react-native';
import type { Services } from '../services/types';
import { billing } from './billing/billing';
import { createClock } from './clock';
import { AndroidDatePicker } from './datePicker/AndroidDatePicker';
import { IosDatePicker } from './datePicker/IosDatePicker';
import { fileSharing } from './fileSharing';
import { httpAdapter } from './httpAdapter';
import { keychain } from './keychain';
import { lifecycle } from './lifecycle';
import { links } from './links';
import { createNetworkStatus } from './network';
import { notifications } from './notifications';
import { createPush } from './push';
import { scheduler } from './scheduler';
import { createStorage } from './storage';
import { createWidget } from './widget';

/** Call once per process. */
export function createPhoneServices(): Services {
  return {
    httpAdapter,
    storage: createStorage(),
    keychain,
    billing,
    push: createPush(),
    notifications,
    scheduler,
    fileSharing,
    widget: createWidget(),
    network: createNetworkStatus(),
    lifecycle,
    clock: createClock(),
    links,
    DatePicker: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker,
  };
}
