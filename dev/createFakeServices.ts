import {
  FakeNotifications,
  FakeScheduler,
  FakeWidget,
} from './backgroundFakes';
import {
  FakeFileSharing,
  FakeKeychain,
  FakeLifecycle,
  FakeLinks,
  FakeNetwork,
} from './deviceFakes';
import { FakeBilling } from './FakeBilling';
import { FakePush } from './FakePush';
import type { Clock, Services } from '../src/services/types';

/** Every service but the two that each entry point chooses for itself. */
export interface FakeServices
  extends Omit<Services, 'httpAdapter' | 'storage'> {
  keychain: FakeKeychain;
  billing: FakeBilling;
  push: FakePush;
  notifications: FakeNotifications;
  scheduler: FakeScheduler;
  fileSharing: FakeFileSharing;
  widget: FakeWidget;
  network: FakeNetwork;
  lifecycle: FakeLifecycle;
  links: FakeLinks;
}

export function createFakeServices(clock: Clock): FakeServices {
  return {
    clock,
    keychain: new FakeKeychain(),
    billing: new FakeBilling(clock),
    push: new FakePush(),
    notifications: new FakeNotifications(),
    scheduler: new FakeScheduler(),
    fileSharing: new FakeFileSharing(),
    widget: new FakeWidget(),
    network: new FakeNetwork(),
    lifecycle: new FakeLifecycle(),
    links: new FakeLinks(),
    DatePicker: () => null,
  };
}
