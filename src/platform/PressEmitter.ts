import type { Unsubscribe } from '../services/types';

type PressListener = (appId: number) => void;

/** Buffers the last press while there is no listener, as on a cold start. */
export class PressEmitter {
  private readonly listeners = new Set<PressListener>();
  private bufferedAppId: number | null = null;

  emit(appId: number): void {
    this.bufferedAppId = this.listeners.size === 0 ? appId : null;
    this.listeners.forEach(listener => listener(appId));
  }

  subscribe(listener: PressListener): Unsubscribe {
    this.listeners.add(listener);
    if (this.bufferedAppId !== null) {
      this.emit(this.bufferedAppId);
    }
    return () => {
      this.listeners.delete(listener);
    };
  }
}
