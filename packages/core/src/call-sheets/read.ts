import type { CallSheet, CallSheetDays, CrewCall, ShootDayParam } from "@dailies/api/call-sheets";
import {
  type BookedCrewRow,
  countCallsByDate,
  findLatestCallSheet,
  listBookedCrew,
} from "@dailies/db/queries/call-sheets";
import { getCompanyRow } from "@dailies/db/queries/companies";
import { getCallStatus } from "@dailies/rules/call-sheets";

import type { ActorContext } from "../context";
import { NotFoundError } from "../refusal";
import { requireOwnShoot } from "../shoots/require-shoot";

function toCrewCall({ user, call, jobCallTime, ...row }: BookedCrewRow): CrewCall {
  return {
    ...row,
    contact: user.deletedAt
      ? null
      : { name: row.crew.displayName, email: user.email, phone: user.phone },
    callTime: call?.callTime ?? jobCallTime,
    status: getCallStatus(call),
  };
}

export async function listCallSheetDays(
  context: ActorContext,
  shootId: string,
): Promise<CallSheetDays> {
  const shoot = await requireOwnShoot(context, shootId);
  const bookedDays = await countCallsByDate(context.db, shootId);
  return {
    shootName: shoot.name,
    days: shoot.dates.map(
      (date) =>
        bookedDays.find((day) => day.date === date) ?? {
          date,
          bookedCount: 0,
          sentCount: 0,
          confirmedCount: 0,
        },
    ),
  };
}

export async function getCallSheet(
  context: ActorContext,
  { id, date }: ShootDayParam,
): Promise<CallSheet> {
  const shoot = await requireOwnShoot(context, id);
  if (!shoot.dates.includes(date)) throw new NotFoundError("day in this shoot");
  const company = await getCompanyRow(context.db, shoot.companyId);
  const latestSheet = await findLatestCallSheet(context.db, id, date);
  const sheet = latestSheet?.date === date ? latestSheet : null;
  const bookedCrew = await listBookedCrew(context.db, id, [date]);
  return {
    shootId: id,
    shootName: shoot.name,
    companyName: company.name,
    date,
    address: latestSheet?.address ?? `${shoot.town} ${shoot.postcode}`,
    notes: sheet?.notes ?? "",
    sent: sheet && { ...sheet, senderName: sheet.senderName || company.name },
    calls: bookedCrew.map(toCrewCall),
  };
}
