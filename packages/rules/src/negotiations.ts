import { HOUR_MS, type IsoDate } from "./dates";
import { getPencilDeadline, type PencilStatus } from "./pencils";

export interface CounterOffer {
  dates: IsoDate[];
  dayRatePence: number;
}

/** Returns `expiresAt` plus `hours`, capped at the deadline, or null if that adds no time. */
export function calculateRenewedExpiry(
  pencil: { dates: readonly IsoDate[]; callTime: string | null; expiresAt: Date },
  hours: number,
  now: Date,
): Date | null {
  const expiryMs = pencil.expiresAt.getTime();
  const renewedMs = Math.min(getPencilDeadline(pencil, now).getTime(), expiryMs + hours * HOUR_MS);
  return renewedMs > expiryMs ? new Date(renewedMs) : null;
}

export function canReofferPencil(pencil: {
  status: PencilStatus;
  counterOffer: CounterOffer | null;
  replacedById: string | null;
}): boolean {
  if (pencil.replacedById !== null) return false;
  if (pencil.status === "offered") return pencil.counterOffer !== null;
  return pencil.status === "expired" || pencil.status === "released";
}

/** Returns why `pencil` cannot challenge the pencils ahead of it, or null if it can. */
export function findChallengeProblem(pencil: {
  status: PencilStatus;
  rank: number | null;
  hasChallenged: boolean;
}): { code: string; message: string } | null {
  if (pencil.hasChallenged) {
    return {
      code: "already_challenged",
      message: "The pencils ahead of yours have already been told.",
    };
  }
  if (pencil.rank === 1) return { code: "first_pencil", message: "You already have first pencil." };
  // A challenge announces a payment, and only a held pencil can be paid.
  if (pencil.status !== "held") {
    return {
      code: "pencil_not_held",
      message: "You can challenge once your hold has been accepted.",
    };
  }
  return null;
}
