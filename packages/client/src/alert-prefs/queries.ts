import type { Client } from "../client";

export function getAlertPrefsQuery({ api }: Client) {
  return api.queryOptions("get", "/alert-prefs");
}
