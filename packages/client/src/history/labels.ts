import type { HistoryEvent } from "@dailies/api/types.gen";
import { formatInstant } from "@dailies/rules/date-format";

export const HISTORY_TITLE = "History";

/** Example: "Northlight · today, 09:00". */
export function formatEventCaption({ actorName, createdAt }: HistoryEvent, now: Date): string {
  return `${actorName ?? "Automatic"} · ${formatInstant(new Date(createdAt), now)}`;
}
