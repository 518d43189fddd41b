import { AppError } from '../src/domain/AppError';
import type {
  AppLifecycle,
  FileSharing,
  Keychain,
  NetworkStatus,
  SystemLinks,
  Unsubscribe,
} from '../src/services/types';
import { Listeners } from './Listeners';

export class FakeKeychain implements Keychain {
  apiKey: string | null = null;
  isLocked = false;

  async readApiKey(): Promise<string | null> {
    this.assertUnlocked();
    return this.apiKey;
  }

  async writeApiKey(apiKey: string): Promise<void> {
    this.assertUnlocked();
    this.apiKey = apiKey;
  }

  async deleteApiKey(): Promise<void> {
    this.assertUnlocked();
    this.apiKey = null;
  }

  private assertUnlocked(): void {
    if (this.isLocked) {
      throw new AppError(
        'keychainUnavailable',
        'FakeKeychain has isLocked=true',
      );
    }
  }
}

export class FakeNetwork implements NetworkStatus {
  isOffline = false;
  private readonly listeners = new Listeners<boolean>();

  onChange(listener: (isOffline: boolean) => void): Unsubscribe {
    listener(this.isOffline);
    return this.listeners.addListener(listener);
  }

  setOffline(isOffline: boolean): void {
    this.isOffline = isOffline;
    this.listeners.emitValue(isOffline);
  }
}

export class FakeLifecycle implements AppLifecycle {
  isBackgroundLaunch = false;
  private readonly listeners = new Listeners();

  isInForeground(): boolean {
    return !this.isBackgroundLaunch;
  }

  onForeground(listener: () => void): Unsubscribe {
    return this.listeners.addListener(listener);
  }

  enterForeground(): void {
    this.isBackgroundLaunch = false;
    this.listeners.emitValue();
  }
}

export class FakeFileSharing implements FileSharing {
  files: { fileName: string; text: string }[] = [];

  async shareCsvFile(fileName: string, chunks: string[]): Promise<void> {
    this.files.push({ fileName, text: chunks.join('') });
  }

  async deleteSharedFiles(): Promise<void> {
    this.files = [];
  }
}

export class FakeLinks implements SystemLinks {
  readonly openedUrls: string[] = [];
  readonly openListeners = new Listeners<string>();

  async openUrl(url: string): Promise<void> {
    this.openedUrls.push(url);
    this.openListeners.emitValue(url);
  }

  openAppSettings(): Promise<void> {
    return this.openUrl('app-settings:');
  }
}
