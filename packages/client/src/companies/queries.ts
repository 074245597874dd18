import { queryOptions } from "@tanstack/react-query";

import { readSetupRecord } from "../accounts/setup-record";
import type { Client } from "../client";

/** The signed-in production's company, or null before its first save. */
export function getCompanyQuery(client: Client) {
  return queryOptions({
    queryKey: ["get", "/company", "optional"],
    queryFn: ({ signal }) => readSetupRecord(client, () => client.http.GET("/company", { signal })),
  });
}
