import type { TokenStore } from "@/device/token-store";

import { TOKEN_KEY } from "./storage-keys";

export const tokenStore: TokenStore = {
  get: () => localStorage.getItem(TOKEN_KEY),
  set: (token) => localStorage.setItem(TOKEN_KEY, token),
  delete: async () => localStorage.removeItem(TOKEN_KEY),
};
