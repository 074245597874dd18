export interface Links {
  /**
   * Calls `listener` with the path and query of each link that opens the app, starting with the
   * link that launched it. Returns the unsubscribe function.
   */
  subscribe(listener: (path: string) => void): () => void;
}
