import {
  and,
  desc,
  eq,
  exists,
  getTableColumns,
  gt,
  isNotNull,
  isNull,
  or,
  sql,
} from "drizzle-orm";

import type { Database } from "../client";
import { type Bindings, definePreparedQuery } from "../prepared";
import { isBeforeCursor, type PageRequest, requireRow, toPage } from "../rows";
import { companies, users } from "../schema/accounts";
import { applications } from "../schema/applications";
import { bookings } from "../schema/bookings";
import { jobs } from "../schema/jobs";
import { pencils } from "../schema/pencils";
import { crewProfiles } from "../schema/profiles";
import { messages, threadReadStates, threads } from "../schema/threads";
import { selectBlockingSides } from "./blocks";
import { isPaidBookingOf } from "./bookings";
import { hasParty, type Party } from "./parties";
import { companySummary, crewParty, jobSummary } from "./summaries";

interface ThreadKey {
  jobId: string;
  crewUserId: string;
}

/** Joins `threads` to the `users` who may currently send and receive its messages. */
const isThreadMember = and(
  or(eq(users.id, threads.crewUserId), eq(users.companyId, threads.companyId)),
  isNull(users.suspendedAt),
  isNull(users.deletedAt),
);

function hasKey(table: typeof threads | typeof applications | typeof pencils, key: ThreadKey) {
  return and(eq(table.jobId, key.jobId), eq(table.crewUserId, key.crewUserId));
}

export async function findThreadId(db: Database, key: ThreadKey): Promise<string | undefined> {
  const [thread] = await db.select({ id: threads.id }).from(threads).where(hasKey(threads, key));
  return thread?.id;
}

/** Returns the id of the new thread, or of the one that a concurrent request created. */
export async function upsertThread(db: Database, thread: ThreadKey & { companyId: string }) {
  const rows = await db
    .insert(threads)
    .values(thread)
    .onConflictDoUpdate({
      target: [threads.jobId, threads.crewUserId],
      set: { companyId: thread.companyId },
    })
    .returning({ id: threads.id });
  return requireRow(rows).id;
}

function selectPencilIds(db: Database, key: ThreadKey) {
  return db.select({ id: pencils.id }).from(pencils).where(hasKey(pencils, key));
}

export async function hasPencilOrMessage(db: Database, key: ThreadKey): Promise<boolean> {
  const threadsWithMessages = db
    .select({ id: threads.id })
    .from(threads)
    .where(and(hasKey(threads, key), gt(threads.lastSequence, 0)));
  const rows = await selectPencilIds(db, key).unionAll(threadsWithMessages).limit(1);
  return rows.length > 0;
}

export async function hasApplicationOrPencil(db: Database, key: ThreadKey): Promise<boolean> {
  const rows = await db
    .select({ id: applications.id })
    .from(applications)
    .where(hasKey(applications, key))
    .unionAll(selectPencilIds(db, key))
    .limit(1);
  return rows.length > 0;
}

const queryThreadAccess = definePreparedQuery((db, { threadId }: Bindings<{ threadId: string }>) =>
  db
    .select({
      ...getTableColumns(threads),
      hasPaidBooking: exists(
        db.select({ id: bookings.id }).from(bookings).where(isPaidBookingOf(threads)),
      ).mapWith(Boolean),
      blockingSides: selectBlockingSides(threads),
      members: sql<{ userId: string; name: string | null }[]>`json_agg(
        json_build_object('userId', ${users.id}, 'name', nullif(${users.name}, ''))
      )`,
    })
    .from(threads)
    .innerJoin(users, isThreadMember)
    .where(eq(threads.id, threadId))
    .groupBy(threads.id),
);

/** Reads, in one round trip, everything that decides whether and how a message is sent. */
export async function findThreadAccess(db: Database, threadId: string) {
  const [access] = await queryThreadAccess(db, { threadId });
  return access;
}

export type ThreadAccess = NonNullable<Awaited<ReturnType<typeof findThreadAccess>>>;

function selectThreadViews(db: Database, userId: string) {
  return db
    .select({
      ...getTableColumns(threads),
      job: jobSummary,
      company: companySummary,
      crew: crewParty,
      lastMessage: {
        senderUserId: messages.senderUserId,
        text: messages.text,
        createdAt: messages.createdAt,
      },
      unreadCount: sql<number>`coalesce(${threadReadStates.unreadCount}, 0)`,
    })
    .from(threads)
    .innerJoin(jobs, eq(jobs.id, threads.jobId))
    .innerJoin(companies, eq(companies.id, threads.companyId))
    .innerJoin(crewProfiles, eq(crewProfiles.userId, threads.crewUserId))
    .leftJoin(messages, eq(messages.id, threads.lastMessageId))
    .leftJoin(
      threadReadStates,
      and(eq(threadReadStates.threadId, threads.id), eq(threadReadStates.userId, userId)),
    );
}

export async function getThreadView(db: Database, threadId: string, userId: string) {
  return requireRow(await selectThreadViews(db, userId).where(eq(threads.id, threadId)));
}

/** The cursor is a message id, so it keeps its position when its thread gets a new message. */
export async function listThreadViews(
  db: Database,
  party: Party,
  userId: string,
  page: PageRequest,
) {
  const rows = await selectThreadViews(db, userId)
    .where(
      and(
        hasParty(threads, party),
        isNotNull(threads.lastMessageId),
        isBeforeCursor(threads.lastMessageId, page),
      ),
    )
    .orderBy(desc(threads.lastMessageId))
    .limit(page.limit + 1);
  const { items, nextCursor } = toPage(rows, page);
  return { items, nextCursor: nextCursor && (items.at(-1)?.lastMessageId ?? null) };
}
