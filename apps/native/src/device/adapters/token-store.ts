import * as SecureStore from "expo-secure-store";

import type { TokenStore } from "../token-store";

// iOS can launch the app while the phone is locked, when the default accessibility denies reads.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function createTokenStore(key: string): TokenStore {
  return {
    get: () => SecureStore.getItem(key, OPTIONS),
    set: (token) => SecureStore.setItem(key, token, OPTIONS),
    delete: () => SecureStore.deleteItemAsync(key, OPTIONS),
  };
}
