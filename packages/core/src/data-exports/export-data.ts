import type { DataExport } from "@dailies/api/data-exports";
import { listReportsBy } from "@dailies/db/queries/data-exports";
import { hasActiveMember } from "@dailies/db/queries/suspensions";

import { getAccount } from "../accounts/account";
import { getAlertPrefs } from "../alert-prefs/alert-prefs";
import { listOwnInvitations } from "../colleagues/respond";
import type { ActorContext } from "../context";
import { listInvoices } from "../invoices/read";
import { listNotifications } from "../notifications/read";
import { listAllPages } from "./all-pages";
import { exportCrewData } from "./crew-data";
import { exportProductionData } from "./production-data";
import { exportBookings, exportWorkData } from "./work-data";

/** Reads one subject at a time, so that a large export does not exhaust the connection pool. */
export async function exportData(context: ActorContext): Promise<DataExport> {
  const account = await getAccount(context);
  const accountData = {
    exportedAt: context.clock.now(),
    account,
    alertPrefs: await getAlertPrefs(context),
    notifications: await listAllPages(context, listNotifications),
    invitations: await listAllPages(context, listOwnInvitations),
    reports: await listReportsBy(context.db, account.id),
  };
  if (!account.isSetupComplete) return accountData;

  // A company's work continues under its other members, and a suspended one may not follow it.
  const { isSuspended, company } = account;
  if (isSuspended && company && (await hasActiveMember(context.db, company.id))) {
    const invoices = await listAllPages(context, listInvoices);
    return { ...accountData, bookings: await exportBookings(context), invoices };
  }

  const roleData =
    account.role === "crew" ? await exportCrewData(context) : await exportProductionData(context);
  return { ...accountData, ...roleData, ...(await exportWorkData(context)) };
}
