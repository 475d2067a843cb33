/** Android's Back button and gesture. */
export interface BackButton {
  /**
   * Handlers run newest first, until one returns true; the navigator's is the oldest.
   * Returns the unsubscribe function.
   */
  subscribe(handler: () => boolean): () => void;
}
