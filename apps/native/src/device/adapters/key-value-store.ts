import { createMMKV } from "react-native-mmkv";

import type { KeyValueStore } from "../key-value-store";

export function createKeyValueStore(): KeyValueStore {
  const storage = createMMKV();
  return {
    get: (key) => storage.getString(key) ?? null,
    set: (key, value) => storage.set(key, value),
    delete: (key) => storage.remove(key),
    listKeys: () => storage.getAllKeys(),
    clear: () => storage.clearAll(),
  };
}
