import type { Client } from "../client";

export function getCvQuery({ api }: Client) {
  return api.queryOptions("get", "/profile/cv");
}
