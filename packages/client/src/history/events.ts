import type { HistoryEvent } from "@dailies/api/types.gen";
import type { HistoryEventType } from "@dailies/rules/history";

/** The steps within a payment. Staff need them to trace one, and its parties need only the result. */
const PAYMENT_STEP_TYPES: string[] = [
  "payment.open",
  "payment.startCapture",
  "payment.startVoid",
  "payment.finishVoid",
] satisfies HistoryEventType[];

export function listVisibleEvents(
  events: HistoryEvent[],
  { isStaff }: { isStaff: boolean },
): HistoryEvent[] {
  return isStaff ? events : events.filter(({ type }) => !PAYMENT_STEP_TYPES.includes(type));
}
