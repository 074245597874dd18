import type { Pencil } from "@dailies/api/types.gen";
import { formatDates } from "@dailies/rules/date-format";
import { formatRate } from "@dailies/rules/money";
import { findChallengeProblem } from "@dailies/rules/negotiations";

import { useIsCrew } from "../accounts/queries";
import { isPencilActive } from "../pencils/actions";
import { useNow } from "../time/hooks";
import type { NegotiationStep } from "./mutations";
import { formatRenewedExpiry } from "./proposals";

export interface NegotiationAction {
  label: string;
  step: NegotiationStep;
  variant: "primary" | "secondary";
}

interface NegotiationNotice {
  text: string;
  actions: NegotiationAction[];
}

function findRenewalNotice(pencil: Pencil, isCrew: boolean, now: Date): NegotiationNotice | null {
  const expiry = pencil.renewalHours && formatRenewedExpiry(pencil, pencil.renewalHours, now);
  if (!expiry) return null;
  if (!isCrew) return { text: `You’ve asked for more time, until ${expiry}.`, actions: [] };
  return {
    text: `${pencil.company.name} has asked for more time, until ${expiry}.`,
    actions: [
      { label: "Keep expiry", step: "renewal/decline", variant: "secondary" },
      { label: "Extend pencil", step: "renewal/accept", variant: "primary" },
    ],
  };
}

function findCounterNotice(
  { counterOffer, status, crew }: Pencil,
  isCrew: boolean,
): NegotiationNotice | null {
  if (!counterOffer || status !== "offered") return null;
  const terms = `${formatDates(counterOffer.dates)} at ${formatRate(counterOffer.dayRatePence)} a day`;
  if (isCrew) {
    return {
      text: `You’ve suggested ${terms}. Accepting now takes the offer as it stands.`,
      actions: [],
    };
  }
  return {
    text: `${crew.displayName} can do ${terms}.`,
    actions: [{ label: "Offer these terms", step: "reoffer", variant: "primary" }],
  };
}

function findChallengeNotice(pencil: Pencil): NegotiationNotice | null {
  if (pencil.hasChallenged && pencil.rank !== 1) {
    return {
      text: "The pencils ahead of yours have been told to confirm or release.",
      actions: [],
    };
  }
  if (findChallengeProblem(pencil)) return null;
  return {
    text: "About to book? Ask the pencils ahead of yours to confirm or release. You won’t be named.",
    actions: [{ label: "Challenge", step: "challenge", variant: "secondary" }],
  };
}

const CHALLENGED_NOTICE: NegotiationNotice = {
  text: "Another production is about to book these days. Confirm, or release your pencil.",
  actions: [],
};

/** Lists what the signed-in user is waiting for, or is asked to answer, on `pencil`. */
export function useNegotiationNotices(pencil: Pencil): NegotiationNotice[] {
  const isCrew = useIsCrew();
  const now = useNow();
  if (!isPencilActive(pencil)) return [];
  return [
    !isCrew && pencil.isChallenged ? CHALLENGED_NOTICE : null,
    findCounterNotice(pencil, isCrew),
    findRenewalNotice(pencil, isCrew, now),
    isCrew ? null : findChallengeNotice(pencil),
  ].filter((notice) => notice !== null);
}
