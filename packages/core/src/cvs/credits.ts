import type { Credit, CreditInput } from "@dailies/api/cvs";
import { countCredits, deleteCredit, insertCredit, updateCredit } from "@dailies/db/queries/cvs";
import { LIMITS } from "@dailies/rules/limits";
import { maskContactDetails } from "@dailies/rules/masking/mask";

import type { ActorContext, Context } from "../context";
import { getToday } from "../ports/clock";
import { ConflictError, InvalidFieldError, NotFoundError } from "../refusal";
import { runCvChange } from "./cv";

/** Checks the year against the clock and masks the text. */
function prepareCredit({ clock }: Context, { title, role, company, year }: CreditInput) {
  const maxYear = Number(getToday(clock).slice(0, 4)) + LIMITS.yearsAhead;
  if (year > maxYear) throw new InvalidFieldError("year", `Enter a year up to ${maxYear}.`);
  return {
    title: maskContactDetails(title),
    role: maskContactDetails(role),
    company: company ? maskContactDetails(company) : null,
    year,
  };
}

export function addCredit(context: ActorContext, input: CreditInput): Promise<Credit> {
  return runCvChange(context, async (tx, crewUserId) => {
    if ((await countCredits(tx.db, crewUserId)) >= LIMITS.creditCount) {
      throw new ConflictError(
        "credit_limit",
        `You can list at most ${LIMITS.creditCount} credits. Remove one to add another.`,
      );
    }
    return insertCredit(tx.db, { ...prepareCredit(tx, input), crewUserId });
  });
}

export function editCredit(context: ActorContext, id: string, input: CreditInput): Promise<Credit> {
  return runCvChange(context, async (tx, crewUserId) => {
    const credit = await updateCredit(tx.db, { ...prepareCredit(tx, input), id, crewUserId });
    if (!credit) throw new NotFoundError("credit");
    return credit;
  });
}

export function removeCredit(context: ActorContext, id: string): Promise<Credit> {
  return runCvChange(context, async (tx, crewUserId) => {
    const credit = await deleteCredit(tx.db, { id, crewUserId });
    if (!credit) throw new NotFoundError("credit");
    return credit;
  });
}
