import type { Pencil } from "@dailies/api/types.gen";
import type { IsoDate } from "@dailies/rules/dates";
import { formatPencilRank, PENCIL_STATUS_LABELS } from "@dailies/rules/pencils";

import { CAPTURING_LABEL, describePencil } from "./labels";

function formatCompanyLine({ status, rank, isCapturing, company }: Pencil): string {
  if (isCapturing) return `${company.name} · ${CAPTURING_LABEL}`;
  if (rank === null) return `${company.name} · ${PENCIL_STATUS_LABELS[status]}`;
  const holder = status === "held" ? `Held for ${company.name}` : company.name;
  return `${holder} · ${formatPencilRank(rank)}`;
}

/** Returns the lines below the job's title on a crew member's card. */
export function listCrewCardLines(pencil: Pencil, today: IsoDate): string[] {
  return [formatCompanyLine(pencil), describePencil(pencil, today)];
}
