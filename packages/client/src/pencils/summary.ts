import type { Pencil } from "@dailies/api/types.gen";
import { formatDates, formatExpiry } from "@dailies/rules/date-format";
import { toLondonDate } from "@dailies/rules/london-time";

import { useIsCrew } from "../accounts/queries";
import { useNow } from "../time/hooks";
import { listRemainingDates } from "./actions";
import { CAPTURING_LABEL } from "./labels";

interface PencilSummary {
  title: string;
  description: string;
}

function describeRelease(pencil: Pencil, isCrew: boolean, now: Date): string {
  if (pencil.replacedById !== null) return "A new offer has replaced it.";
  if (pencil.lostDates.length === 0) {
    return isCrew
      ? `${pencil.company.name} no longer holds these days.`
      : "These days are no longer held for you. Nothing was charged.";
  }
  const today = toLondonDate(now);
  const lostDates = formatDates(pencil.lostDates, today);
  if (isCrew) return `You were booked for another job on ${lostDates}.`;

  const clash = `${pencil.crew.displayName} was booked elsewhere on ${lostDates}.`;
  const remainingDates = listRemainingDates(pencil, now);
  if (remainingDates.length === 0) return clash;
  return `${clash} You can pencil ${formatDates(remainingDates, today)} again.`;
}

/** Returns the state of `pencil` and what follows from it, worded for one of its parties. */
export function summarisePencil(pencil: Pencil, isCrew: boolean, now: Date): PencilSummary {
  if (pencil.isRefunded) {
    return { title: "Cancelled and refunded", description: "These days are no longer booked." };
  }
  if (pencil.isCapturing) {
    return {
      title: CAPTURING_LABEL,
      description: "The days are secured. This pencil can’t expire or be ended in the meantime.",
    };
  }
  const expiry = formatExpiry(new Date(pencil.expiresAt), now);
  const crewName = pencil.crew.displayName;
  const companyName = pencil.company.name;

  switch (pencil.status) {
    case "offered":
      if (pencil.counterOffer) {
        return { title: "Changes suggested", description: `The offer stands until ${expiry}.` };
      }
      return {
        title: isCrew ? `Answer by ${expiry}` : "Waiting for an answer",
        description: isCrew
          ? `Accept to hold these days for ${companyName}. You’re booked once they pay.`
          : `You can pay once ${crewName} accepts. The pencil expires ${expiry}.`,
      };
    case "held":
      return {
        title: `Held until ${expiry}`,
        description: isCrew
          ? `You’re booked once ${companyName} pays. If they don’t, the hold ends by itself.`
          : `Pay before then to book ${crewName}. The first production to pay gets the days.`,
      };
    case "booked":
      return {
        title: "Booked and paid",
        description: "Contact details and payment are on the booking.",
      };
    case "declined":
      return {
        title: "Pencil declined",
        description: `${isCrew ? "You" : crewName} declined these days.`,
      };
    case "expired":
      return {
        title: "Pencil expired",
        description: `It ran out ${expiry}, and no longer holds these days.`,
      };
    case "released":
      return {
        title: "Pencil released",
        description: describeRelease(pencil, isCrew, now),
      };
  }
}

export function usePencilSummary(pencil: Pencil): PencilSummary {
  return summarisePencil(pencil, useIsCrew(), useNow());
}
