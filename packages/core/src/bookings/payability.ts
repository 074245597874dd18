import type { PaymentProblem } from "@dailies/api/bookings";
import { countSecuredDays, countTakenPlaces } from "@dailies/db/queries/calendar";
import { getJobRow } from "@dailies/db/queries/jobs";
import { findPayoutAccount } from "@dailies/db/queries/payouts";
import type { PencilRow } from "@dailies/db/queries/pencils";
import { arePartiesActive } from "@dailies/db/queries/suspensions";
import { PAYMENT_FAILURE_MESSAGES, type PaymentFailure } from "@dailies/rules/payments";
import { getPencilStatus } from "@dailies/rules/pencils";

import type { Context } from "../context";

/**
 * Returns why `pencil` cannot be paid now, or null. `precedingPencils` are in the same checkout, so
 * their days and places count as taken. Only a result under `lockDiaries` is binding.
 */
export async function findPaymentFailure(
  { db, clock }: Context,
  pencil: PencilRow,
  precedingPencils: PencilRow[] = [],
): Promise<PaymentFailure | null> {
  if (getPencilStatus(pencil, clock.now()) !== "held") return "pencil_not_held";
  // A pencil outlives a suspension only if its payment was being captured, and then failed.
  if (!(await arePartiesActive(db, pencil))) return "pencil_not_held";

  const payoutAccount = await findPayoutAccount(db, { crewUserId: pencil.crewUserId });
  if (!payoutAccount?.payoutsEnabled) return "payouts_incomplete";

  const repeatsDay = precedingPencils
    .filter(({ crewUserId }) => crewUserId === pencil.crewUserId)
    .flatMap(({ dates }) => dates)
    .some((date) => pencil.dates.includes(date));
  if (repeatsDay) return "days_repeated";
  if ((await countSecuredDays(db, pencil.crewUserId, pencil.dates)) > 0) return "days_taken";

  const { places } = await getJobRow(db, pencil.jobId);
  const takenCounts = await countTakenPlaces(db, pencil.jobId, { paidOnly: false });
  for (const { dates } of precedingPencils.filter(({ jobId }) => jobId === pencil.jobId)) {
    for (const date of dates) takenCounts.set(date, (takenCounts.get(date) ?? 0) + 1);
  }
  return pencil.dates.some((date) => (takenCounts.get(date) ?? 0) >= places) ? "job_full" : null;
}

export function toPaymentProblem(failure: PaymentFailure | null): PaymentProblem | null {
  return failure && { code: failure, message: PAYMENT_FAILURE_MESSAGES[failure] };
}
