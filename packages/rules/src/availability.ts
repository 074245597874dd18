export const DAY_STATES = ["free", "pencilled", "booked", "unavailable"] as const;
export type DayState = (typeof DAY_STATES)[number];

export const DAY_STATE_LABELS: Record<DayState, string> = {
  free: "Free",
  pencilled: "Pencilled",
  booked: "Booked",
  unavailable: "Unavailable",
};

/** The stored facts about one crew member on one date. */
export interface DayFacts {
  date: string;
  /** The paid booking that covers the date. */
  bookingId: string | null;
  /** The open pencils that cover the date, oldest first. */
  pencilIds: string[];
  isUnavailable: boolean;
  /** The blocks and outside calendars that make the date unavailable. Private to the crew member. */
  sourceIds: string[];
}

export function getDayState(facts: DayFacts): DayState {
  if (facts.bookingId !== null) return "booked";
  if (facts.isUnavailable) return "unavailable";
  return facts.pencilIds.length > 0 ? "pencilled" : "free";
}

export function canPencilDay(state: DayState): boolean {
  return state === "free" || state === "pencilled";
}

/** Returns what a production may know of a day. */
export function toDayAvailability(facts: DayFacts) {
  return { date: facts.date, state: getDayState(facts), pencilCount: facts.pencilIds.length };
}
