import { and, desc, eq, getTableColumns, inArray, isNotNull, isNull, or, sql } from "drizzle-orm";

import type { NotificationType } from "@dailies/rules/notifications";
import { listGradeIds } from "@dailies/rules/roles";

import type { Database } from "../client";
import { findDatabaseError } from "../errors";
import { bindArray, type Bindings, definePreparedQuery } from "../prepared";
import { isBeforeCursor, type PageBounds, type PageRequest, toPage, toPageBounds } from "../rows";
import { companies } from "../schema/accounts";
import { alertPrefs } from "../schema/alert-prefs";
import { badges } from "../schema/badges";
import { bookings } from "../schema/bookings";
import { callSheets, crewCalls } from "../schema/call-sheets";
import { cancellations } from "../schema/cancellations";
import { jobs } from "../schema/jobs";
import { NOTIFICATION_KEY_CONSTRAINT, notifications } from "../schema/notifications";
import { pencils } from "../schema/pencils";
import { crewProfiles } from "../schema/profiles";
import { reviews } from "../schema/reviews";
import { messages } from "../schema/threads";
import { hasNoBlockWith } from "./blocks";
import { isWithinRadius } from "./distance";
import type { JobRow } from "./jobs";

export type NewNotification = typeof notifications.$inferInsert;

/** Returns the ids of the users for whom a row was stored. A duplicate `dedupeKey` stores none. */
export async function insertNotifications(
  db: Database,
  rows: NewNotification[],
): Promise<string[]> {
  if (rows.length === 0) return [];
  const inserted = await db
    .insert(notifications)
    .values(rows)
    .onConflictDoNothing()
    .returning({ userId: notifications.userId });
  return inserted.map((row) => row.userId);
}

/** Alerts all matching crew to `job` and returns their ids. Repeating an `id` stores nothing. */
export async function insertJobAlerts(
  db: Database,
  id: string,
  job: JobRow,
  now: Date,
): Promise<string[]> {
  // Selecting by grade reads the ranking index alone. The order keeps the index writes sequential.
  const grades = listGradeIds(job.department);
  const statement = sql`
    insert into ${notifications} (user_id, id, type, job_id, created_at)
    select ${crewProfiles.userId}, ${id}, 'job_alert', ${job.id}, ${now.toISOString()} from ${crewProfiles}
    where ${crewProfiles.isListed} and ${inArray(crewProfiles.grade, grades)} and ${isWithinRadius(job)}
      and ${crewProfiles.userId} not in (select ${alertPrefs.userId} from ${alertPrefs} where not ${alertPrefs.enabled})
      and ${hasNoBlockWith({ companyId: job.companyId }, crewProfiles.userId)}
    order by ${crewProfiles.userId}
    returning user_id as "userId"`;
  // `on conflict` would probe the primary key twice for every row. The statement stores all of
  // its rows or none, so one duplicate shows that it has already run.
  try {
    const { rows } = await db.transaction((savepoint) =>
      savepoint.execute<{ userId: string }>(statement),
    );
    return rows.map((row) => row.userId);
  } catch (error) {
    if (findDatabaseError(error)?.constraint === NOTIFICATION_KEY_CONSTRAINT) return [];
    throw error;
  }
}

/** A booking reminder's call time from the call sheet of its first day, which overrides the job's. */
const firstCallTime = sql<string | null>`case when ${notifications.type} = 'booking_reminder' then (
  select first_call.call_time from ${crewCalls} as first_call
  join ${callSheets} as first_sheet on first_sheet.id = first_call.call_sheet_id
  where first_call.booking_id = ${notifications.bookingId} and first_sheet.date = ${pencils.dates}[1]
) end`;

/** True for a review prompt once the recipient's side has written its review. */
const isReviewWritten = sql<boolean>`${notifications.type} = 'review_open' and exists (
  select from ${reviews} as own_review
  where own_review.booking_id = ${notifications.bookingId}
    and (own_review.author_role = 'crew') = (own_review.crew_user_id = ${notifications.userId})
)`;

function selectNotificationViews(db: Database) {
  return db
    .select({
      ...getTableColumns(notifications),
      job: {
        title: jobs.title,
        dates: jobs.dates,
        supersededDates: jobs.supersededDates,
        town: jobs.town,
        callTime: jobs.callTime,
        status: jobs.status,
        dayRatePence: jobs.dayRatePence,
      },
      pencil: {
        dates: pencils.dates,
        lostDates: pencils.lostDates,
        announcedRank: pencils.announcedRank,
        dayRatePence: pencils.dayRatePence,
        expiresAt: pencils.expiresAt,
        status: pencils.status,
        isCapturing: pencils.isCapturing,
      },
      bookingStatus: bookings.status,
      price: {
        subtotalPence: bookings.subtotalPence,
        vatPence: bookings.vatPence,
        commissionPence: bookings.commissionPence,
        totalPence: bookings.totalPence,
      },
      cancellation: { status: cancellations.status, isAgreed: cancellations.isAgreed },
      message: { threadId: messages.threadId, text: messages.text },
      badge: {
        type: badges.type,
        status: badges.status,
        expiresOn: badges.expiresOn,
        isCurrent: badges.isCurrent,
      },
      firstCallTime,
      isReviewWritten,
      callSheetDate: callSheets.date,
      call: { callTime: crewCalls.callTime, confirmedAt: crewCalls.confirmedAt },
      companyName: companies.name,
      crewName: crewProfiles.displayName,
    })
    .from(notifications)
    .leftJoin(jobs, eq(jobs.id, notifications.jobId))
    .leftJoin(companies, eq(companies.id, jobs.companyId))
    .leftJoin(pencils, eq(pencils.id, notifications.pencilId))
    .leftJoin(bookings, eq(bookings.id, notifications.bookingId))
    .leftJoin(cancellations, eq(cancellations.id, notifications.cancellationId))
    .leftJoin(badges, eq(badges.id, notifications.badgeId))
    .leftJoin(callSheets, eq(callSheets.id, notifications.callSheetId))
    .leftJoin(
      crewCalls,
      and(
        eq(crewCalls.callSheetId, notifications.callSheetId),
        eq(crewCalls.bookingId, notifications.bookingId),
      ),
    )
    .leftJoin(messages, eq(messages.id, notifications.messageId))
    .leftJoin(crewProfiles, eq(crewProfiles.userId, notifications.crewUserId));
}

export type NotificationView = Awaited<ReturnType<typeof selectNotificationViews>>[number];

const queryNotificationViews = definePreparedQuery(
  (db, query: Bindings<PageBounds & { userId: string }>) =>
    selectNotificationViews(db)
      .where(and(eq(notifications.userId, query.userId), isBeforeCursor(notifications.id, query)))
      .orderBy(desc(notifications.id))
      .limit(query.rowLimit),
);

export async function listNotificationViews(db: Database, userId: string, page: PageRequest) {
  return toPage(await queryNotificationViews(db, { userId, ...toPageBounds(page) }), page);
}

const queryRecipientViews = definePreparedQuery(
  (db, { id, userIds }: Bindings<{ id: string; userIds: string[] }>) =>
    selectNotificationViews(db).where(
      and(
        sql`${notifications.userId} = any(${bindArray(userIds, "uuid")})`,
        eq(notifications.id, id),
      ),
    ),
);

/** Returns notification `id` as each of `userIds` has it. */
export function listRecipientViews(db: Database, id: string, userIds: string[]) {
  return queryRecipientViews(db, { id, userIds });
}

/** Counts the user's unread notifications, up to `maxCount`. */
export function countUnreadRows(db: Database, userId: string, maxCount: number): Promise<number> {
  const unread = db
    .select({ userId: notifications.userId })
    .from(notifications)
    .where(and(eq(notifications.userId, userId), isNull(notifications.readAt)))
    .limit(maxCount);
  return db.$count(unread.as("unread"));
}

/** Sets `readAt` on the user's unread notifications: those in `ids`, or all if it is undefined. */
export async function setNotificationsRead(
  db: Database,
  userId: string,
  ids: string[] | undefined,
  readAt: Date,
) {
  await db
    .update(notifications)
    .set({ readAt })
    .where(
      and(
        eq(notifications.userId, userId),
        isNull(notifications.readAt),
        ids && inArray(notifications.id, ids),
      ),
    );
}

/** Sets `readAt` on the user's unread notifications of `thread`, and returns their count. */
export async function setMessageNotificationsRead(
  db: Database,
  userId: string,
  thread: { jobId: string; crewUserId: string },
  readAt: Date,
): Promise<number> {
  const rows = await db
    .update(notifications)
    .set({ readAt })
    .where(
      and(
        eq(notifications.userId, userId),
        isNotNull(notifications.messageId),
        isNull(notifications.readAt),
        eq(notifications.jobId, thread.jobId),
        eq(notifications.crewUserId, thread.crewUserId),
      ),
    )
    .returning({ id: notifications.id });
  return rows.length;
}

/** Sets `readAt` on notifications of `types` about a job, unless about other crew or another pencil. */
export async function setJobNotificationsRead(
  db: Database,
  userId: string,
  subject: { jobId: string; crewUserId: string; pencilId: string; types: NotificationType[] },
  readAt: Date,
) {
  const isOwn = eq(notifications.userId, userId);
  const unreadIds = db
    .select({ id: notifications.id })
    .from(notifications)
    .where(
      and(
        isOwn,
        isNull(notifications.readAt),
        inArray(notifications.type, subject.types),
        eq(notifications.jobId, subject.jobId),
        or(isNull(notifications.crewUserId), eq(notifications.crewUserId, subject.crewUserId)),
        or(isNull(notifications.pencilId), eq(notifications.pencilId, subject.pencilId)),
      ),
    )
    // Notifications have no place in the lock order, so waiting for one could deadlock.
    .for("update", { skipLocked: true });
  await db
    .update(notifications)
    .set({ readAt })
    .where(and(isOwn, inArray(notifications.id, unreadIds)));
}
