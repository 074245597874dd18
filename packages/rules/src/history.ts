import type { PaymentTransition } from "./payments";
import type { PencilTransition } from "./pencils";

export type HistoryEventType =
  | `pencil.${"offer" | PencilTransition}`
  | `payment.${"open" | PaymentTransition}`;

export const HISTORY_EVENT_LABELS: Record<HistoryEventType, string> = {
  "pencil.offer": "Pencil offered",
  "pencil.accept": "Hold accepted",
  "pencil.decline": "Pencil declined",
  "pencil.release": "Pencil released",
  "pencil.expire": "Pencil expired",
  "pencil.book": "Booking confirmed",
  "payment.open": "Card page opened",
  "payment.startCapture": "Card authorised and days secured",
  "payment.finishCapture": "Payment taken",
  "payment.abortCapture": "Payment could not be taken",
  "payment.startVoid": "Payment stopped",
  "payment.finishVoid": "Card page closed with no charge",
  "payment.startRefund": "Refund started",
  "payment.finishRefund": "Refunded in full",
  "payment.abortRefund": "Refund did not go through",
};
