import type { Page, PageQuery } from "@dailies/api/paging";
import type { Message, Thread, ThreadDetail } from "@dailies/api/threads";
import { listPencilViews } from "@dailies/db/queries/pencils";
import { listMessageViews } from "@dailies/db/queries/thread-messages";
import { getThreadView, listThreadViews } from "@dailies/db/queries/threads";
import { LIMITS } from "@dailies/rules/limits";

import { requireParty } from "../access";
import { getBooking } from "../bookings/read";
import type { ActorContext } from "../context";
import { listHistory } from "../history/history";
import { mapPage } from "../paging";
import { toPencil } from "../pencils/read";
import { maskClientId } from "./client-id";
import { findClosedReason, requireOwnThread } from "./require-thread";

export async function getThread(context: ActorContext, threadId: string): Promise<ThreadDetail> {
  const { db, actor } = context;
  const thread = await requireOwnThread(context, threadId);
  const now = context.clock.now();
  const { items: pencils } = await listPencilViews(
    db,
    { crewUserId: thread.crewUserId },
    { jobId: thread.jobId, openOnly: false, limit: LIMITS.pageSize },
    now,
  );
  const bookingIds = pencils.flatMap(({ booking }) => (booking?.paidAt ? booking.id : []));
  const [view, bookings, histories] = await Promise.all([
    getThreadView(db, threadId, actor.userId),
    Promise.all(bookingIds.map((bookingId) => getBooking(context, bookingId))),
    Promise.all(pencils.map((pencil) => listHistory(context, pencil))),
  ]);
  return {
    ...view,
    pencils: pencils.map((pencil) => toPencil(pencil, now)),
    bookings,
    history: histories.flat().sort((a, b) => a.id - b.id),
    hasPaidBooking: thread.hasPaidBooking,
    closedReason: findClosedReason(thread, actor.userId),
  };
}

export async function listThreads(
  { db, actor }: ActorContext,
  query: PageQuery,
): Promise<Page<Thread>> {
  return listThreadViews(db, requireParty(actor), actor.userId, query);
}

export async function listMessages(
  context: ActorContext,
  { id, ...page }: PageQuery & { id: string },
): Promise<Page<Message>> {
  await requireOwnThread(context, id);
  return mapPage(await listMessageViews(context.db, id, page), (message) =>
    maskClientId(message, context.actor.userId),
  );
}

/**
 * Returns the sequence number against which a client detects missed messages. No subscription is
 * stored: `sendMessage` addresses the current members, so access cannot outlive membership.
 */
export async function joinThread(context: ActorContext, { threadId }: { threadId: string }) {
  const { lastSequence } = await requireOwnThread(context, threadId);
  return { lastSequence };
}
