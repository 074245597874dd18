import type { CrewCard, Pencil } from "@dailies/api/types.gen";
import { canPencilDay } from "@dailies/rules/availability";
import { countOnDate } from "@dailies/rules/shoots";

/**
 * Relates `crew` to a job's `openPencils`. `coveringPencil` is set when their pencils leave no date
 * to offer.
 */
export function findOwnPencils(
  { userId, availability }: Pick<CrewCard, "userId" | "availability">,
  openPencils: readonly Pencil[] = [],
) {
  const pencils = openPencils.filter((pencil) => pencil.crewUserId === userId);
  const hasDateToOffer = availability.some(
    ({ date, state }) => canPencilDay(state) && countOnDate(pencils, date) === 0,
  );
  return {
    isPencilled: pencils.length > 0,
    coveringPencil: hasDateToOffer ? undefined : pencils[0],
  };
}
