import { and, eq, inArray, or, sql } from "drizzle-orm";

import { DELETED_TEXT } from "@dailies/rules/deletions";

import type { Database } from "../client";
import { companies, users } from "../schema/accounts";
import { alertPrefs } from "../schema/alert-prefs";
import { applications } from "../schema/applications";
import { badges } from "../schema/badges";
import { blocks } from "../schema/blocks";
import { unavailableDays } from "../schema/calendar";
import { callSheets } from "../schema/call-sheets";
import { cancellations } from "../schema/cancellations";
import { savedCrew } from "../schema/crew-list";
import { credits, cvs } from "../schema/cvs";
import { calendarFeeds, calendarSources, dayBlocks, outsidePencils } from "../schema/diary";
import { emailChanges } from "../schema/email-changes";
import { files } from "../schema/files";
import { jobs } from "../schema/jobs";
import { notifications } from "../schema/notifications";
import { payoutAccounts } from "../schema/payouts";
import { pencils } from "../schema/pencils";
import { crewProfiles } from "../schema/profiles";
import { reports } from "../schema/reports";
import { shoots } from "../schema/shoots";
import { messages, threadReadStates } from "../schema/threads";

// A row that another party's records refer to is overwritten; any other row is deleted.
// Every function here is idempotent.

/** Read states precede notifications, which is the order in which reading a thread locks them. */
const USER_TABLES = [alertPrefs, emailChanges, threadReadStates, notifications];

const CREW_TABLES = [
  applications,
  badges,
  blocks,
  credits,
  cvs,
  payoutAccounts,
  savedCrew,
  unavailableDays,
  dayBlocks,
  outsidePencils,
  calendarSources,
  calendarFeeds,
];

export async function eraseUserRows(db: Database, userId: string) {
  for (const table of USER_TABLES) await db.delete(table).where(eq(table.userId, userId));
  await db.delete(files).where(eq(files.ownerUserId, userId));
  await db
    .update(messages)
    .set({ text: DELETED_TEXT.message, isMasked: false, clientId: sql`${messages.id}` })
    .where(eq(messages.senderUserId, userId));
  await db
    .update(cancellations)
    .set({ reason: DELETED_TEXT.reason })
    .where(eq(cancellations.requestedByUserId, userId));
  await db
    .update(cancellations)
    .set({ answer: null })
    .where(eq(cancellations.answeredByUserId, userId));
  await db.update(reports).set({ details: "" }).where(eq(reports.reporterUserId, userId));
  await db
    .update(reports)
    .set({ content: null })
    .where(
      and(eq(reports.reportedUserId, userId), inArray(reports.subjectType, ["crew", "message"])),
    );
  // Last, because changing the unique `email` blocks inserts that refer to the user, and their
  // transactions can hold locks on the rows above.
  await db
    .update(users)
    .set({
      // The column is unique and required. RFC 2606 reserves ".invalid", so it receives no mail.
      email: `${userId}@deleted.invalid`,
      name: "",
      image: null,
      phone: null,
      companyId: null,
      isStaff: false,
      suspensionReason: null,
    })
    .where(eq(users.id, userId));
}

export async function eraseCrewRows(db: Database, userId: string) {
  await db
    .update(crewProfiles)
    .set({
      displayName: DELETED_TEXT.name,
      dayRatePence: 0,
      kit: [],
      showreelUrl: null,
      photoUrl: null,
      homePostcode: "",
      town: "",
      lat: 0,
      lng: 0,
      travelRadiusMiles: 0,
      tradingName: null,
      tradingAddress: null,
      vatNumber: null,
      ratingAvg: 0,
      ratingCount: 0,
      insuranceValidThrough: null,
      dbsValidThrough: null,
      unionValidThrough: null,
      licenceValidThrough: null,
      isListed: false,
    })
    .where(eq(crewProfiles.userId, userId));
  for (const table of CREW_TABLES) await db.delete(table).where(eq(table.crewUserId, userId));
  // The prices stay, because a booking's total is derived from them.
  const unnamedKit = sql`(
    select coalesce(jsonb_agg(line || jsonb_build_object('name', ${DELETED_TEXT.kitName}::text)), '[]')
    from jsonb_array_elements(${pencils.kit}) as line)`;
  await db.update(pencils).set({ kit: unnamedKit }).where(eq(pencils.crewUserId, userId));
}

export async function eraseCompanyRows(db: Database, companyId: string) {
  const jobIds = db.select({ id: jobs.id }).from(jobs).where(eq(jobs.companyId, companyId));
  const shootIds = db.select({ id: shoots.id }).from(shoots).where(eq(shoots.companyId, companyId));
  await db
    .update(shoots)
    .set({ name: DELETED_TEXT.shootName, description: "", poNumber: null })
    .where(eq(shoots.companyId, companyId));
  await db
    .update(jobs)
    .set({ title: DELETED_TEXT.jobTitle, description: "", poNumber: null })
    .where(eq(jobs.companyId, companyId));
  await db
    .update(companies)
    .set({
      name: DELETED_TEXT.name,
      billingAddress: "",
      vatNumber: null,
      ratingAvg: 0,
      ratingCount: 0,
    })
    .where(eq(companies.id, companyId));
  for (const table of [blocks, savedCrew]) {
    await db.delete(table).where(eq(table.companyId, companyId));
  }
  await db.delete(callSheets).where(inArray(callSheets.shootId, shootIds));
  await db
    .update(reports)
    .set({ content: null })
    .where(or(eq(reports.subjectId, companyId), inArray(reports.subjectId, jobIds)));
}
