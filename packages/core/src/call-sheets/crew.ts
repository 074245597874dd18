import type { Contact } from "@dailies/api/accounts";
import type { CrewCallSheet } from "@dailies/api/call-sheets";
import type { Page } from "@dailies/api/paging";
import {
  type CrewCallView,
  findCrewCallView,
  listCrewCallViews,
  setCallConfirmed,
} from "@dailies/db/queries/crew-calls";
import { getCallStatus } from "@dailies/rules/call-sheets";
import { addDays } from "@dailies/rules/dates";
import { LIMITS } from "@dailies/rules/limits";

import { requireCrewUserId } from "../access";
import { findCounterpartContact } from "../bookings/read";
import { broadcastCompanyUpdate } from "../companies/broadcast";
import type { ActorContext } from "../context";
import { getToday } from "../ports/clock";
import { ConflictError, NotFoundError } from "../refusal";

async function requireOwnCall(
  { db, actor }: ActorContext,
  callSheetId: string,
): Promise<CrewCallView> {
  const view = await findCrewCallView(db, actor.userId, callSheetId);
  if (!view) {
    throw new NotFoundError(
      "call sheet",
      "Its booking may have been cancelled, or its shoot moved.",
    );
  }
  return view;
}

function toCrewCallSheet(view: CrewCallView, contact: Contact | null = null): CrewCallSheet {
  return { ...view, id: view.callSheetId, status: getCallStatus(view), contact };
}

export async function getCrewCallSheet(
  context: ActorContext,
  callSheetId: string,
): Promise<CrewCallSheet> {
  const view = await requireOwnCall(context, callSheetId);
  return toCrewCallSheet(view, await findCounterpartContact(context, view.booking));
}

/** Starts from yesterday, because a night shoot runs past midnight. */
export async function listCrewCallSheets(context: ActorContext): Promise<Page<CrewCallSheet>> {
  const { db, actor, clock } = context;
  const fromDate = addDays(getToday(clock), -1);
  const views = await listCrewCallViews(db, requireCrewUserId(actor), fromDate, LIMITS.pageSize);
  const contactsByBookingId = new Map<string, Contact | null>();
  for (const { booking } of views) {
    if (contactsByBookingId.has(booking.id)) continue;
    contactsByBookingId.set(booking.id, await findCounterpartContact(context, booking));
  }
  return {
    items: views.map((view) => toCrewCallSheet(view, contactsByBookingId.get(view.bookingId))),
    nextCursor: null,
  };
}

export async function confirmCallSheet(
  context: ActorContext,
  { id, revision }: { id: string; revision: number },
): Promise<CrewCallSheet> {
  const view = await requireOwnCall(context, id);
  if (!(await setCallConfirmed(context.db, { ...view, revision }, context.clock.now()))) {
    throw new ConflictError(
      "call_sheet_changed",
      "This call sheet has just changed. Read it again, then confirm.",
    );
  }
  await broadcastCompanyUpdate(context, view.booking.companyId);
  context.liveEvents.emit([context.actor.userId], "data:update", {});
  return getCrewCallSheet(context, id);
}
