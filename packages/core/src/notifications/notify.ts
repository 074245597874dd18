import { v7 as uuidv7 } from "uuid";

import { listMemberIds } from "@dailies/db/queries/companies";
import { insertNotifications, type NewNotification } from "@dailies/db/queries/notifications";
import type { PencilRow } from "@dailies/db/queries/pencils";
import { listActiveMemberIds } from "@dailies/db/queries/suspensions";
import type { UserRole } from "@dailies/rules/accounts";
import { NOTIFICATION_KINDS } from "@dailies/rules/notifications";

import type { Context } from "../context";
import { dispatchNotification } from "./deliveries";

type NotificationEvent = Omit<NewNotification, "id" | "userId" | "createdAt" | "readAt">;

/** Stores, mails and pushes `event` to `userIds`. Call it in the transaction that causes it. */
export async function notifyUsers(
  tx: Context,
  userIds: string[],
  event: NotificationEvent,
): Promise<void> {
  const shared = { ...event, id: uuidv7(), createdAt: tx.clock.now() };
  const notifiedUserIds = await insertNotifications(
    tx.db,
    userIds.map((userId) => ({ ...shared, userId })),
  );
  await dispatchNotification(tx, shared, notifiedUserIds);
}

export async function notifyCompany(
  tx: Context,
  companyId: string,
  event: NotificationEvent,
): Promise<void> {
  // A suspended member's screens show only their account and the company's bookings.
  const includesSuspended = ["account", "bookings"].includes(NOTIFICATION_KINDS[event.type]);
  const listRecipientIds = includesSuspended ? listMemberIds : listActiveMemberIds;
  await notifyUsers(tx, await listRecipientIds(tx.db, companyId), event);
}

export async function notifyPencilParties(
  tx: Context,
  pencil: PencilRow,
  sides: UserRole[],
  event: NotificationEvent,
): Promise<void> {
  const pencilEvent = {
    ...event,
    pencilId: pencil.id,
    jobId: pencil.jobId,
    crewUserId: pencil.crewUserId,
  };
  if (sides.includes("crew")) await notifyUsers(tx, [pencil.crewUserId], pencilEvent);
  if (sides.includes("production")) await notifyCompany(tx, pencil.companyId, pencilEvent);
}
