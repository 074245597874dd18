import type { Shoot } from "@dailies/api/types.gen";
import { summariseDates } from "@dailies/rules/date-format";

import { useClient } from "../context";
import { usePagedList } from "../paging";
import { useToday } from "../time/hooks";
import { getShootsQuery } from "./queries";

export const TEMPLATE_LABEL = "Start from an earlier shoot";

/** Lists the company's latest shoots, and `template` if it is older, as the options of a select. */
export function useTemplateOptions(template?: Shoot) {
  const today = useToday();
  const { items } = usePagedList(getShootsQuery(useClient()));
  const isOlder = template && !items.some(({ id }) => id === template.id);
  return (isOlder ? [...items, template] : items).map(({ id, name, dates }) => ({
    value: id,
    label: `${name} · ${summariseDates(dates, today)}`,
  }));
}
