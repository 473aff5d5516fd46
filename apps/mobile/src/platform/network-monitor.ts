export interface NetworkMonitor {
  /** True while the state is unknown. */
  isOnline(): boolean;
  /** Calls `listener` when `isOnline()` changes. Returns the function that unsubscribes. */
  subscribe(listener: () => void): () => void;
  /** Reads the state again. iOS sends no events while the app is in the background. */
  refresh(): Promise<void>;
}
