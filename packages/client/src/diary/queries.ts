import type { IsoDate } from "@dailies/rules/dates";

import type { Client } from "../client";

export function getDiaryQuery({ api }: Client) {
  return api.queryOptions("get", "/diary");
}

export function getDiaryTotalsQuery({ api }: Client, date: IsoDate) {
  return api.queryOptions("get", "/diary/totals", { params: { query: { date } } });
}
