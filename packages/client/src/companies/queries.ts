import { queryOptions } from "@tanstack/react-query";

import type { Client } from "../client";
import { readOptionalData } from "../http/read-data";

/** The signed-in production's company, or null before its first save. */
export function getCompanyQuery({ http }: Client) {
  return queryOptions({
    queryKey: ["get", "/company", "optional"],
    queryFn: ({ signal }) => readOptionalData(http.GET("/company", { signal })),
  });
}
