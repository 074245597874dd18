import type { Client } from "../client";

export function getRateMinimumsQuery({ api }: Client) {
  return api.queryOptions("get", "/rate-minimums");
}
