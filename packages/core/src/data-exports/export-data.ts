import type { DataExport } from "@dailies/api/data-exports";
import { listReportsBy, listSessionLifetimes } from "@dailies/db/queries/data-exports";
import { hasActiveMember } from "@dailies/db/queries/suspensions";

import { getAccount } from "../accounts/account";
import { getAlertPrefs } from "../alert-prefs/alert-prefs";
import { listOwnInvitations } from "../colleagues/respond";
import type { ActorContext } from "../context";
import { listNotifications } from "../notifications/read";
import { iterateAllPages } from "./all-pages";
import { exportCrewData } from "./crew-data";
import { exportProductionData } from "./production-data";
import { exportBookings, exportInvoices, exportWorkData } from "./work-data";

type Lazy<Value> = Value extends (infer Item)[] ? Item[] | AsyncIterable<Item> : Value;

export type LazyDataExport = { [Key in keyof DataExport]: Lazy<DataExport[Key]> };

/** A list that grows with the account is an iterable, which runs its queries as it is consumed. */
export async function exportData(context: ActorContext): Promise<LazyDataExport> {
  const account = await getAccount(context);
  const accountData = {
    exportedAt: context.clock.now(),
    account,
    sessions: await listSessionLifetimes(context.db, account.id),
    alertPrefs: await getAlertPrefs(context),
    notifications: iterateAllPages(context, listNotifications),
    invitations: iterateAllPages(context, listOwnInvitations),
    reports: await listReportsBy(context.db, account.id),
  };
  if (!account.isSetupComplete) return accountData;

  // A company's work continues under its other members, and a suspended one may not follow it.
  const { isSuspended, company } = account;
  if (isSuspended && company && (await hasActiveMember(context.db, company.id))) {
    return { ...accountData, bookings: exportBookings(context), invoices: exportInvoices(context) };
  }

  const roleData =
    account.role === "crew" ? await exportCrewData(context) : await exportProductionData(context);
  return { ...accountData, ...roleData, ...exportWorkData(context) };
}
