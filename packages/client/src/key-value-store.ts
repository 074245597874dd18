/** Synchronous storage that survives a reload or a restart. */
export interface KeyValueStore {
  get(key: string): string | null;
  set(key: string, value: string): void;
  delete(key: string): void;
  listKeys(): string[];
  /** Calls `listener` when another browser tab changes the store. */
  subscribe?(listener: () => void): () => void;
}
