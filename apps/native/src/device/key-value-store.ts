import type { KeyValueStore as ClientStore } from "@dailies/client/key-value-store";

/** Persistent storage for the current session. Every key is cleared at sign-in and sign-out. */
export interface KeyValueStore extends ClientStore {
  clear(): void;
}
