import { summariseDates } from "@dailies/rules/date-format";

import { useClient } from "../context";
import { usePagedList } from "../paging";
import { useToday } from "../time/hooks";
import { getShootsQuery } from "./queries";

export const TEMPLATE_LABEL = "Start from an earlier shoot";

/** Lists the company's latest shoots as the options of a select. */
export function useTemplateOptions() {
  const today = useToday();
  const { items } = usePagedList(getShootsQuery(useClient()));
  return items.map(({ id, name, dates }) => ({
    value: id,
    label: `${name} · ${summariseDates(dates, today)}`,
  }));
}
