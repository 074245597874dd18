import { queryOptions } from "@tanstack/react-query";

import type { Client } from "../client";
import { readOptionalData } from "../http/read-data";

/** The signed-in crew member's profile, or null before its first save. */
export function getProfileQuery({ http }: Client) {
  return queryOptions({
    queryKey: ["get", "/profile", "optional"],
    queryFn: ({ signal }) => readOptionalData(http.GET("/profile", { signal })),
  });
}
