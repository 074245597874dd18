import type { KeyValueStore } from "@dailies/client/key-value-store";

export const localStore: KeyValueStore = {
  get: (key) => localStorage.getItem(key),
  set: (key, value) => localStorage.setItem(key, value),
  delete: (key) => localStorage.removeItem(key),
  listKeys: () => Object.keys(localStorage),
  subscribe(listener) {
    window.addEventListener("storage", listener);
    return () => window.removeEventListener("storage", listener);
  },
};
