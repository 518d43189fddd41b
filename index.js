import { registerApp } from './registerApp';
import { createPhoneServices } from './src/platform/createPhoneServices';

registerApp(createPhoneServices());
