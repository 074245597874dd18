import type { CrewProfile, CrewProfileQuery } from "@dailies/api/crew";
import { requireRow } from "@dailies/db/rows";
import { addDays, listDates } from "@dailies/rules/dates";
import { listCurrentDates } from "@dailies/rules/shoots";

import { findRevealedContact } from "../accounts/contacts";
import { listPublicBadges } from "../badges/read";
import type { ActorContext } from "../context";
import { loadCv } from "../cvs/cv";
import { requireOwnJob } from "../jobs/require-job";
import { getToday } from "../ports/clock";
import { buildCrewCards } from "./cards";
import { requireVisibleCrew } from "./require-crew";

const DEFAULT_AVAILABILITY_DAYS = 28;

export async function getCrewProfile(
  context: ActorContext,
  { userId, jobId }: CrewProfileQuery,
): Promise<CrewProfile> {
  const job = jobId ? await requireOwnJob(context, jobId) : null;
  const profile = await requireVisibleCrew(context, userId);

  const today = getToday(context.clock);
  const dates = job
    ? listCurrentDates(job)
    : listDates(today, addDays(today, DEFAULT_AVAILABILITY_DAYS - 1));
  const card = requireRow(await buildCrewCards(context, [profile], { dates, origin: job }));
  const { companyId } = context.actor;
  return {
    ...card,
    ...(await loadCv(context, profile)),
    showreelUrl: profile.showreelUrl,
    travelRadiusMiles: profile.travelRadiusMiles,
    badges: await listPublicBadges(context, userId),
    contact: companyId
      ? await findRevealedContact(context, userId, { crewUserId: userId, companyId })
      : null,
  };
}
