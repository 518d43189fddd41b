import type {
  NotificationPermission,
  Push,
  Unsubscribe,
} from '../src/services/types';
import { Listeners } from './Listeners';

export class FakePush implements Push {
  permission: NotificationPermission = 'undetermined';
  /** What the user chooses in the system's prompt. */
  promptAnswer: NotificationPermission = 'granted';
  token = 'fake-push-token';
  readonly tokenListeners = new Listeners<string>();

  async requestPermission(): Promise<NotificationPermission> {
    if (this.permission === 'undetermined') {
      this.permission = this.promptAnswer;
    }
    return this.permission;
  }

  async getPermission(): Promise<NotificationPermission> {
    return this.permission;
  }

  async getToken(): Promise<string | null> {
    return this.permission === 'granted' ? this.token : null;
  }

  onToken(listener: (token: string) => void): Unsubscribe {
    return this.tokenListeners.addListener(listener);
  }
}
