import type { DataExport } from "@dailies/api/data-exports";
import type { Page, PageQuery } from "@dailies/api/paging";
import { listCancellations } from "@dailies/db/queries/cancellations";
import { listAllUnavailableDates, listReportsBy } from "@dailies/db/queries/data-exports";
import { hasActiveMember } from "@dailies/db/queries/suspensions";
import { listMessageViews } from "@dailies/db/queries/thread-messages";
import { LIMITS } from "@dailies/rules/limits";

import { getAccount } from "../accounts/account";
import { getAlertPrefs } from "../alert-prefs/alert-prefs";
import { listOwnBadges } from "../badges/read";
import { listBlocks } from "../blocks/blocks";
import { listBookings } from "../bookings/read";
import { listCrewCallSheets } from "../call-sheets/crew";
import { getCompany } from "../companies/company";
import type { ActorContext } from "../context";
import { listCrewList } from "../crew-list/crew-list";
import { getOwnCv } from "../cvs/cv";
import { getDiary } from "../diary/diary";
import { listInvoices } from "../invoices/read";
import { listJobs } from "../jobs/read";
import { listNotifications } from "../notifications/read";
import { listPencils } from "../pencils/read";
import { getProfile } from "../profiles/profile";
import { listReceivedReviews, listWrittenReviews } from "../reviews/read";
import { listShoots } from "../shoots/read";
import { maskClientId } from "../threads/client-id";
import { listThreads } from "../threads/read";

type ListPage<Item> = (context: ActorContext, query: PageQuery) => Promise<Page<Item>>;

async function listAllPages<Item>(context: ActorContext, listPage: ListPage<Item>) {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await listPage(context, { limit: LIMITS.pageSize, cursor });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}

async function exportBookings(context: ActorContext) {
  const bookings = [];
  for (const booking of await listAllPages(context, listBookings)) {
    bookings.push({ ...booking, cancellations: await listCancellations(context.db, booking.id) });
  }
  return bookings;
}

/** Reads the messages directly, because `listMessages` refuses a suspended user. */
async function exportThreads(context: ActorContext) {
  const threads = [];
  for (const thread of await listAllPages(context, listThreads)) {
    const messages = await listAllPages(context, ({ db }, page) =>
      listMessageViews(db, thread.id, page),
    );
    threads.push({
      ...thread,
      messages: messages.map((message) => maskClientId(message, context.actor.userId)),
    });
  }
  return threads;
}

async function exportWorkData(context: ActorContext) {
  return {
    jobs: await listAllPages(context, listJobs),
    pencils: await listAllPages(context, (_, page) =>
      listPencils(context, { ...page, openOnly: false }),
    ),
    bookings: await exportBookings(context),
    invoices: await listAllPages(context, listInvoices),
    threads: await exportThreads(context),
    reviewsWritten: await listAllPages(context, listWrittenReviews),
    reviewsReceived: await listAllPages(context, listReceivedReviews),
    blocks: await listAllPages(context, listBlocks),
  };
}

async function exportCrewData(context: ActorContext) {
  return {
    profile: await getProfile(context),
    cv: await getOwnCv(context),
    badges: await listAllPages(context, listOwnBadges),
    // The feed's address is a credential, and the file may be passed on.
    diary: { ...(await getDiary(context)), feedUrl: null },
    callSheets: await listAllPages(context, listCrewCallSheets),
    unavailableDates: await listAllUnavailableDates(context.db, context.actor.userId),
  };
}

async function exportProductionData(context: ActorContext) {
  return {
    company: await getCompany(context),
    shoots: await listAllPages(context, listShoots),
    crewList: await listAllPages(context, listCrewList),
  };
}

/** Reads one subject at a time, so that a large export does not exhaust the connection pool. */
export async function exportData(context: ActorContext): Promise<DataExport> {
  const account = await getAccount(context);
  const accountData = {
    exportedAt: context.clock.now(),
    account,
    alertPrefs: await getAlertPrefs(context),
    notifications: await listAllPages(context, listNotifications),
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
