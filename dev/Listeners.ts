import type { Unsubscribe } from '../src/services/types';

export class Listeners<Value = void> {
  private readonly listeners = new Set<(value: Value) => void>();

  addListener(listener: (value: Value) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  emitValue(value: Value): void {
    [...this.listeners].forEach(listener => listener(value));
  }
}
