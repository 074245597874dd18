import type { Client } from "../client";

/** Staff receive no live events for other people's records, so the console polls. */
const QUEUE_POLL_INTERVAL_MS = 30_000;

export function getStaffQueueCountsQuery({ api }: Client) {
  return api.queryOptions("get", "/staff/queues", {}, { refetchInterval: QUEUE_POLL_INTERVAL_MS });
}
