import type { Services } from '../services/types';
import { getSharedStore } from './createStore';
import { runBackgroundCheck } from './thunks/backgroundCheck';

/** What the system runs in the background, with or without a UI. Never rejects. */
export async function runBackgroundTask(services: Services): Promise<void> {
  try {
    await getSharedStore(services).dispatch(runBackgroundCheck());
  } catch {
    // The keychain or storage is unavailable. The next task tries again.
  }
}
