import type { KeyValueStore } from "@/device/key-value-store";

export function createInMemoryKeyValueStore(entries = new Map<string, string>()): KeyValueStore {
  return {
    get: (key) => entries.get(key) ?? null,
    set: (key, value) => entries.set(key, value),
    delete: (key) => entries.delete(key),
    listKeys: () => [...entries.keys()],
    clear: () => entries.clear(),
  };
}
