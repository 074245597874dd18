import type { TokenStore } from "@/device/token-store";

export function createInMemoryTokenStore(initialToken: string | null): TokenStore {
  let storedToken = initialToken;
  return {
    get: () => storedToken,
    set(token) {
      storedToken = token;
    },
    async delete() {
      storedToken = null;
    },
  };
}
