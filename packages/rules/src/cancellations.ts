/** A request is `accepted` when its booking has been refunded. Only an `open` one can change. */
export const CANCELLATION_STATUSES = ["open", "withdrawn", "declined", "accepted"] as const;
