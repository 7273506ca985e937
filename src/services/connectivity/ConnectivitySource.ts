export interface ConnectivitySource {
  /**
   * Calls `listener` with the current state as soon as it is known, then on each change.
   * Returns the function that unsubscribes.
   */
  watchConnection(listener: (isOnline: boolean) => void): () => void;
}
