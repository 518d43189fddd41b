import { registerApp } from '../../registerApp';
import { createPhoneServices } from '../../src/platform/createPhoneServices';
import { FakeBilling } from '../FakeBilling';
import { FakePush } from '../FakePush';
import { createSeededValve } from '../testAccounts';

const phoneServices = createPhoneServices();
const fakeValve = createSeededValve(phoneServices.clock);
fakeValve.latencyMs = 50;

// The system shows an alert only with its own permission, so only the token is fake.
const push = new FakePush();
push.permission = 'granted';
push.requestPermission = () => phoneServices.push.requestPermission();
push.getPermission = () => phoneServices.push.getPermission();

registerApp({
  ...phoneServices,
  httpAdapter: fakeValve.sendRequest,
  billing: new FakeBilling(phoneServices.clock),
  push,
});
