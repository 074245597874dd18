import { Platform } from "react-native";
import BlobUtil from "react-native-blob-util";
import { createMMKV } from "react-native-mmkv";

import type { KeyValueStore } from "../key-value-store";

export function createKeyValueStore(): KeyValueStore {
  const storage = createMMKV();
  // The store holds personal data. app.config.ts turns off Android's backups.
  if (Platform.OS === "ios") {
    void BlobUtil.ios.excludeFromBackupKey(`${BlobUtil.fs.dirs.DocumentDir}/mmkv`);
  }
  return {
    get: (key) => storage.getString(key) ?? null,
    set: (key, value) => storage.set(key, value),
    delete: (key) => storage.remove(key),
    listKeys: () => storage.getAllKeys(),
    clear: () => storage.clearAll(),
  };
}
