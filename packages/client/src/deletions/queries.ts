import type { Client } from "../client";

export function getDeletionPreviewQuery({ api }: Client) {
  return api.queryOptions("get", "/me/deletion");
}
