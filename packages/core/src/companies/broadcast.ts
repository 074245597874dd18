import { listMemberIds } from "@dailies/db/queries/companies";

import type { Context } from "../context";

/** Refreshes the open screens of every member of the company. */
export async function broadcastCompanyUpdate(context: Context, companyId: string): Promise<void> {
  context.liveEvents.emit(await listMemberIds(context.db, companyId), "data:update", {});
}
