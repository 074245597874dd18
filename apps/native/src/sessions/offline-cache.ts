import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils.js";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import type { Query, QueryClient } from "@tanstack/react-query";
import { persistQueryClient } from "@tanstack/react-query-persist-client";
import Constants from "expo-constants";

import type { Device } from "@/device/device";
import type { paths } from "@dailies/api/types.gen";
import { DAY_MS } from "@dailies/rules/dates";

const MAX_AGE_MS = 30 * DAY_MS;

/** The API routes whose responses stay readable offline. Search results are not stored. */
const OFFLINE_PATHS: (keyof paths)[] = [
  "/me",
  "/profile",
  "/profile/cv",
  "/company",
  "/calendar",
  "/diary",
  "/diary/totals",
  "/feed",
  "/jobs",
  "/pencils",
  "/pencils/hold-summary",
  "/pencils/{id}",
  "/bookings",
  "/bookings/{id}",
  "/call-sheets",
  "/shoots/{id}/call-sheets",
  "/shoots/{id}/call-sheets/{date}",
  "/notifications",
  "/threads",
  "/threads/unread",
  "/threads/{id}",
  "/threads/{id}/messages",
];

/** Tests `data` rather than `status`, because a refetch that fails offline sets "error". */
function shouldDehydrateQuery({ queryKey, state }: Query): boolean {
  return (
    OFFLINE_PATHS.some((path) => path === queryKey[1]) &&
    state.data !== undefined &&
    Date.now() - state.dataUpdatedAt < MAX_AGE_MS
  );
}

/** Restores the queries that were stored for `token`, then stores every change until stopped. */
export function startOfflineCache(device: Device, queryClient: QueryClient, token: string) {
  const { keyValueStore, tokenStore } = device;

  for (const path of OFFLINE_PATHS) {
    queryClient.setQueryDefaults(["get", path], { gcTime: Infinity });
    queryClient.setQueryDefaults(["paged", path], { gcTime: Infinity });
  }

  const persister = createAsyncStoragePersister({
    key: "query-cache",
    storage: {
      getItem: keyValueStore.get,
      removeItem: keyValueStore.delete,
      setItem(key, value) {
        // Writes are throttled, so the last one can run after the session has ended.
        if (tokenStore.get() === token) keyValueStore.set(key, value);
      },
    },
  });
  const [stop, restoration] = persistQueryClient({
    queryClient,
    persister,
    maxAge: MAX_AGE_MS,
    // A cache that another session or app version wrote is discarded.
    buster: `${Constants.expoConfig?.version}:${bytesToHex(sha256(utf8ToBytes(token)))}`,
    dehydrateOptions: { shouldDehydrateQuery },
  });
  // Events were missed while the app was closed, however recently it stored a query.
  return { stop, restoration: restoration.then(() => queryClient.invalidateQueries()) };
}
