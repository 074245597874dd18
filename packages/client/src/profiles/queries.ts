import { queryOptions } from "@tanstack/react-query";

import { readSetupRecord } from "../accounts/setup-record";
import type { Client } from "../client";

/** The signed-in crew member's profile, or null before its first save. */
export function getProfileQuery(client: Client) {
  return queryOptions({
    queryKey: ["get", "/profile", "optional"],
    queryFn: ({ signal }) => readSetupRecord(client, () => client.http.GET("/profile", { signal })),
  });
}
