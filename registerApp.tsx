import type { ReactElement } from 'react';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { notifications } from './src/platform/notifications';
import { scheduler } from './src/platform/scheduler';
import type { Services } from './src/services/types';
import { runBackgroundTask } from './src/store/backgroundTask';

/** Registers everything that iOS or Android can start JavaScript for. */
export function registerApp(services: Services): void {
  function Root(): ReactElement {
    return <App services={services} />;
  }

  AppRegistry.registerComponent(appName, () => Root);
  notifications.registerEventHandlers();
  scheduler.registerHeadlessTask(() => runBackgroundTask(services));
}
