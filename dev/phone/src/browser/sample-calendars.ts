import { addDays } from "@dailies/rules/dates";
import { toLondonDate } from "@dailies/rules/london-time";

import type { InMemoryOtherCalendar } from "../in-memory/device-calendar";

export function createSampleCalendars(): InMemoryOtherCalendar[] {
  const from = addDays(toLondonDate(new Date()), 28);
  const occurrences = [{ isFree: false, from, to: addDays(from, 2) }];
  return [
    { id: "work", title: "Work", accountName: "iCloud", occurrences },
    { id: "family", title: "Family", accountName: "iCloud", occurrences: [] },
  ];
}
