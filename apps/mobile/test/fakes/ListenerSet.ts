import type { Unsubscribe } from '../../src/services/results';

export class ListenerSet<Value> {
  private readonly listeners = new Set<(value: Value) => void>();

  get size(): number {
    return this.listeners.size;
  }

  subscribe(listener: (value: Value) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  emit(value: Value): void {
    for (const listener of [...this.listeners]) listener(value);
  }
}
