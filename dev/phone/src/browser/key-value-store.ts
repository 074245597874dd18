import type { KeyValueStore } from "@/device/key-value-store";

import { STORE_KEY_PREFIX } from "./storage-keys";

export const keyValueStore: KeyValueStore = {
  get: (key) => localStorage.getItem(STORE_KEY_PREFIX + key),
  set: (key, value) => localStorage.setItem(STORE_KEY_PREFIX + key, value),
  delete: (key) => localStorage.removeItem(STORE_KEY_PREFIX + key),
  listKeys: () =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith(STORE_KEY_PREFIX))
      .map((key) => key.slice(STORE_KEY_PREFIX.length)),
  clear() {
    for (const key of keyValueStore.listKeys()) keyValueStore.delete(key);
  },
};
