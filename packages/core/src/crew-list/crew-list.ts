import type { CrewListEntry, SavedCrewInput } from "@dailies/api/crew-list";
import type { Page, PageQuery } from "@dailies/api/paging";
import {
  deleteSavedCrew,
  findCrewListEntry,
  listCrewListEntries,
  upsertSavedCrew,
} from "@dailies/db/queries/crew-list";

import { requireCompanyId } from "../access";
import { broadcastCompanyUpdate } from "../companies/broadcast";
import type { ActorContext } from "../context";
import { NotFoundError } from "../refusal";

export function listCrewList(
  { db, actor }: ActorContext,
  query: PageQuery,
): Promise<Page<CrewListEntry>> {
  return listCrewListEntries(db, requireCompanyId(actor), query);
}

export async function getCrewListEntry(
  { db, actor }: ActorContext,
  crewUserId: string,
): Promise<CrewListEntry> {
  const entry = await findCrewListEntry(db, requireCompanyId(actor), crewUserId);
  if (!entry) throw new NotFoundError("crew member");
  return entry;
}

/** The note is not masked, because only the company that wrote it can read it. */
export async function saveCrewMember(
  context: ActorContext,
  { userId, note }: SavedCrewInput,
): Promise<CrewListEntry> {
  const companyId = requireCompanyId(context.actor);
  const entry = await getCrewListEntry(context, userId);
  await upsertSavedCrew(context.db, { companyId, crewUserId: userId, note });
  await broadcastCompanyUpdate(context, companyId);
  return { ...entry, isSaved: true, note: note ?? entry.note };
}

export async function removeSavedCrewMember(
  context: ActorContext,
  crewUserId: string,
): Promise<CrewListEntry> {
  const companyId = requireCompanyId(context.actor);
  await deleteSavedCrew(context.db, companyId, crewUserId);
  await broadcastCompanyUpdate(context, companyId);
  return getCrewListEntry(context, crewUserId);
}
