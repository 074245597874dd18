import type { BookingDetail, Pencil, ShootRole } from "@dailies/api/types.gen";
import { isAwaitingPayment } from "@dailies/rules/pencils";
import { countOnDate } from "@dailies/rules/shoots";

import { buildGridRow } from "./grid";

type Hold = Pick<BookingDetail, "id" | "pencil" | "paymentProblem">;

export function isPayable({ pencil, paymentProblem }: Hold): boolean {
  return isAwaitingPayment(pencil) && paymentProblem === null;
}

/** True when `pencil` has a place, and its crew member has the days, once `others` are paid. */
function canPayTogether(pencil: Pencil, others: Pencil[], roles: readonly ShootRole[]): boolean {
  const role = roles.find(({ id }) => id === pencil.jobId);
  if (!role) return false;
  const placeHolders = [
    ...role.pencils.filter(({ status, isCapturing }) => status === "booked" || isCapturing),
    ...others.filter(({ jobId }) => jobId === role.id),
  ];
  const ownPencils = others.filter(({ crewUserId }) => crewUserId === pencil.crewUserId);
  return pencil.dates.every(
    (date) => countOnDate(placeHolders, date) < role.places && countOnDate(ownPencils, date) === 0,
  );
}

/** Keeps each of `holds` that can be paid together with those kept before it. */
export function dropConflicts<Item extends Hold>(
  holds: readonly Item[],
  roles: readonly ShootRole[],
): Item[] {
  const keptHolds: Item[] = [];
  for (const hold of holds) {
    const keptPencils = keptHolds.map(({ pencil }) => pencil);
    if (isPayable(hold) && canPayTogether(hold.pencil, keptPencils, roles)) keptHolds.push(hold);
  }
  return keptHolds;
}

/** A backup is never selected by default, even while its first choice has not answered. */
export function selectFirstChoices<Item extends Hold>(
  holds: readonly Item[],
  roles: readonly ShootRole[],
): Item[] {
  const lines = roles.flatMap((role) => buildGridRow(role).lines);
  const pencilIds = new Set(lines.filter((line) => !line.isBackup).map((line) => line.pencil?.id));
  return dropConflicts(
    holds.filter((hold) => pencilIds.has(hold.pencil.id)),
    roles,
  );
}
