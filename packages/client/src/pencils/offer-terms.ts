import type { DayAvailability } from "@dailies/api/types.gen";
import { canPencilDay } from "@dailies/rules/availability";
import { formatExpiry, formatLongDay } from "@dailies/rules/date-format";
import { HOUR_MS, type IsoDate } from "@dailies/rules/dates";
import {
  calculatePencilExpiry,
  EXPIRY_HOURS,
  formatPencilRank,
  isTooLateToPencil,
  NO_EXPIRY_MESSAGE,
} from "@dailies/rules/pencils";

import { formatDayState, MAX_LABELLED_DAY_COUNT } from "../crew/availability";
import { toggleDate } from "../forms/date-selection";
import type { FormField } from "../forms/field";
import { PENCIL_LABELS } from "./labels";

export const EXPIRY_OPTIONS = EXPIRY_HOURS.map((hours) => ({
  value: hours,
  label: `${hours} hours`,
}));

export interface OfferDay extends DayAvailability {
  label: string;
  isBlocked: boolean;
}

interface OfferDayOptions {
  callTime: string | null;
  ownPencilDates: readonly IsoDate[];
  now: Date;
}

export function toOfferDay(
  day: DayAvailability,
  { callTime, ownPencilDates, now }: OfferDayOptions,
): OfferDay {
  if (!canPencilDay(day.state)) return { ...day, label: formatDayState(day), isBlocked: true };
  if (ownPencilDates.includes(day.date)) {
    return { ...day, label: PENCIL_LABELS.ownPencil, isBlocked: true };
  }
  if (isTooLateToPencil(day.date, callTime, now)) {
    return { ...day, state: "unavailable", label: "Too late", isBlocked: true };
  }
  return { ...day, label: formatDayState(day), isBlocked: false };
}

/** Returns the state of the checkbox that adds `day` to the dates in `field`. */
export function bindOfferDay(day: OfferDay, field: FormField<IsoDate[]>) {
  const isSelected = field.state.value.includes(day.date);
  return {
    name: `${formatLongDay(day.date)}, ${day.label}`,
    isSelected,
    // A date that becomes blocked while it is selected must remain removable.
    isDisabled: day.isBlocked && !isSelected,
    toggleSelected: () => field.handleChange(toggleDate(field.state.value, day.date)),
  };
}

/** States the rank of a new pencil on `selectedDays`, which is its worst rank on any of them. */
export function describeOfferRank(selectedDays: readonly DayAvailability[]): string {
  const rank = 1 + Math.max(0, ...selectedDays.map((day) => day.pencilCount));
  const sentence = `You will have ${formatPencilRank(rank)}.`;
  return rank === 1 ? sentence : `${sentence} Whoever pays first books the dates.`;
}

export function describeOfferExpiry(
  offer: Parameters<typeof calculatePencilExpiry>[0],
  now: Date,
): string {
  const expiresAt = calculatePencilExpiry(offer, now);
  if (expiresAt === null) return NO_EXPIRY_MESSAGE;
  const isShortened = expiresAt.getTime() < now.getTime() + offer.expiresInHours * HOUR_MS;
  return `Expires ${formatExpiry(expiresAt, now)}${isShortened ? ", as the first date starts" : ""}.`;
}

/** Returns the button that ticks or unticks every day. A short list has none. */
export function bindAllOfferDays(days: readonly OfferDay[], field: FormField<IsoDate[]>) {
  const dates = days.filter((day) => !day.isBlocked).map((day) => day.date);
  if (dates.length <= MAX_LABELLED_DAY_COUNT) return null;

  const isAllSelected = dates.every((date) => field.state.value.includes(date));
  return {
    label: isAllSelected ? "Untick all" : `Tick all ${dates.length} days`,
    toggleAll: () => field.handleChange(isAllSelected ? [] : dates),
  };
}
