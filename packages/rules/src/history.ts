import type { PaymentTransition } from "./payments";
import type { PencilTransition } from "./pencils";

export type HistoryEventType =
  | `pencil.${"offer" | "counter" | PencilTransition}`
  | `challenge.${"send" | "receive"}`
  | `renewal.${"request" | "accept" | "decline"}`
  | `payment.${"open" | PaymentTransition}`
  | `cancellation.${"request" | "answer" | "withdraw" | "decline"}`;

/** The events that only staff cause. History does not name the member of staff. */
export const STAFF_EVENT_TYPES: HistoryEventType[] = [
  "payment.startRefund",
  "cancellation.decline",
];

export const HISTORY_EVENT_LABELS: Record<HistoryEventType, string> = {
  "pencil.offer": "Pencil offered",
  "pencil.accept": "Hold accepted",
  "pencil.decline": "Pencil declined",
  "pencil.release": "Pencil released",
  "pencil.expire": "Pencil expired",
  "pencil.book": "Booking confirmed",
  "pencil.counter": "Changes suggested",
  "pencil.replace": "Replaced by a new offer",
  "pencil.reschedule": "Shoot moved to other dates",
  "challenge.send": "Pencils ahead challenged",
  "challenge.receive": "Challenged by a later pencil",
  "renewal.request": "More time requested",
  "renewal.accept": "Pencil extended",
  "renewal.decline": "More time declined",
  "payment.open": "Card page opened",
  "payment.startCapture": "Card authorised and days secured",
  "payment.finishCapture": "Payment taken",
  "payment.abortCapture": "Payment could not be taken",
  "payment.startVoid": "Payment stopped",
  "payment.finishVoid": "Card page closed with no charge",
  "payment.startRefund": "Refund started",
  "payment.finishRefund": "Refunded in full",
  "payment.abortRefund": "Refund did not go through",
  "cancellation.request": "Cancellation requested",
  "cancellation.answer": "Cancellation request answered",
  "cancellation.withdraw": "Cancellation request withdrawn",
  "cancellation.decline": "Cancellation declined",
};
