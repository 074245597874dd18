import type { Client } from "../client";

export function getOperatorQuery({ api }: Client) {
  return api.queryOptions("get", "/operator");
}
