import type { ComponentType } from 'react';
import type { IsoDate, Timestamp } from '../../domain/types';

export type Unsubscribe = () => void;

export interface KeyValueStorage {
  getMany(storageKeys: string[]): Promise<Record<string, string | null>>;
  /** Atomic: stores every entry or none. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(storageKeys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

/** Each promise rejects with `AppError('keychainUnavailable')` on failure. */
export interface Keychain {
  /** Null only when no key is stored. */
  readApiKey(): Promise<string | null>;
  writeApiKey(apiKey: string): Promise<void>;
  deleteApiKey(): Promise<void>;
}

export interface Clock {
  getTime(): Timestamp;
  /** Resolves after `delayMs`, or as soon as `signal` aborts. Never rejects. */
  waitForDelay(delayMs: number, signal?: AbortSignal): Promise<void>;
}

export interface NetworkStatus {
  /** Calls `listener` with the current status, then with each change. */
  onChange(listener: (isOffline: boolean) => void): Unsubscribe;
}

export interface AppLifecycle {
  /** False while the system has launched the app for a background check. */
  isInForeground(): boolean;
  onForeground(listener: () => void): Unsubscribe;
}

/** Each promise rejects with `AppError('exportFailed')` on failure. */
export interface FileSharing {
  /**
   * Writes `chunks` in order to one UTF-8 file and opens the share sheet.
   * Dismissing the sheet is not an error.
   */
  shareCsvFile(fileName: string, chunks: string[]): Promise<void>;
  deleteSharedFiles(): Promise<void>;
}

/** Each promise rejects with `AppError('linkFailed')` on failure. */
export interface SystemLinks {
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
}

export interface DatePickerProps {
  value: IsoDate;
  minimumDate?: IsoDate;
  maximumDate?: IsoDate;
  onSelect(date: IsoDate): void;
  onDismiss(): void;
}

/**
 * A modal date picker that is open while it is mounted. It calls either
 * `onSelect` or `onDismiss` once, and the caller then unmounts it.
 */
export type DatePicker = ComponentType<DatePickerProps>;
