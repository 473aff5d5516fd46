export class Emitter {
  private readonly listeners = new Set<() => void>();

  /** Returns the function that unsubscribes. Bound, so that `useSyncExternalStore` can take it. */
  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  };

  notifyListeners(): void {
    for (const listener of [...this.listeners]) listener();
  }
}
