import type { TokenStore } from "@/device/token-store";

export function createTokenStore(key: string): TokenStore {
  return {
    get: () => localStorage.getItem(key),
    set: (token) => localStorage.setItem(key, token),
    delete: async () => localStorage.removeItem(key),
  };
}
