/** Persistent storage for the current session. Every key is cleared at sign-in and sign-out. */
export interface KeyValueStore {
  get(key: string): string | null;
  set(key: string, value: string): void;
  delete(key: string): void;
  clear(): void;
}
