import type { Client } from "../client";

export function getRateMinimumsQuery({ api }: Client) {
  return api.queryOptions("get", "/rate-minimums");
}

export function getRateScheduleQuery({ api }: Client) {
  return api.queryOptions("get", "/staff/rate-minimums");
}
