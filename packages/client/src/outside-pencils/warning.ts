import { useQuery } from "@tanstack/react-query";

import type { Pencil } from "@dailies/api/types.gen";
import { summariseDates } from "@dailies/rules/date-format";
import { formatList } from "@dailies/rules/text";

import { useClient } from "../context";
import { getDiaryQuery } from "../diary/queries";
import { usePrimaryAction } from "../pencils/actions";

/** Returns a warning if the user can accept `pencil` and has an outside pencil on its dates. */
export function useOutsidePencilWarning(pencil: Pencil): string | null {
  const canAccept = usePrimaryAction(pencil) === "accept";
  const { data: diary } = useQuery({ ...getDiaryQuery(useClient()), enabled: canAccept });
  if (!canAccept || !diary) return null;

  const clashes = diary.outsidePencils.flatMap(({ note, dates }) => {
    const sharedDates = dates.filter((date) => pencil.dates.includes(date));
    return sharedDates.length > 0 ? `${note} (${summariseDates(sharedDates)})` : [];
  });
  return clashes.length > 0 ? `You’re pencilled elsewhere: ${formatList(clashes)}.` : null;
}
