import * as SecureStore from "expo-secure-store";

import type { TokenStore } from "../token-store";

const TOKEN_KEY = "session-token";

// iOS can launch the app while the phone is locked, when the default accessibility denies reads.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStore: TokenStore = {
  get: () => SecureStore.getItem(TOKEN_KEY, OPTIONS),
  set: (token) => SecureStore.setItem(TOKEN_KEY, token, OPTIONS),
  delete: () => SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS),
};
