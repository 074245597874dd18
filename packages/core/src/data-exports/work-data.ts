import { listCancellations } from "@dailies/db/queries/cancellations";
import { listRefundedCalls } from "@dailies/db/queries/data-exports";
import { listPencilViews } from "@dailies/db/queries/pencils";
import { listAllReviewsBy } from "@dailies/db/queries/reviews";
import { listMessageViews } from "@dailies/db/queries/thread-messages";

import { requireParty } from "../access";
import { listBlocks } from "../blocks/blocks";
import { listBookings } from "../bookings/read";
import type { ActorContext } from "../context";
import { listHistory } from "../history/history";
import { listInvoices, requireInvoiceRow } from "../invoices/read";
import { listJobHistory } from "../jobs/history";
import { listJobs } from "../jobs/read";
import { toPencil } from "../pencils/read";
import { listReceivedReviews, toReview } from "../reviews/read";
import { maskClientId } from "../threads/client-id";
import { listThreads } from "../threads/read";
import { iterateAllPages } from "./all-pages";

/** A job's history is shown only to its company. */
async function* exportJobs(context: ActorContext) {
  for await (const job of iterateAllPages(context, listJobs)) {
    yield job.companyId === context.actor.companyId
      ? { ...job, history: await listJobHistory(context, job, Number.MAX_SAFE_INTEGER) }
      : job;
  }
}

async function* exportPencils(context: ActorContext) {
  const now = context.clock.now();
  const views = iterateAllPages(context, ({ db, actor }, page) =>
    listPencilViews(db, requireParty(actor), { ...page, openOnly: false }, now),
  );
  for await (const view of views) {
    yield { ...toPencil(view, now), history: await listHistory(context, view) };
  }
}

export async function* exportBookings(context: ActorContext) {
  for await (const booking of iterateAllPages(context, listBookings)) {
    yield { ...booking, cancellations: await listCancellations(context.db, booking.id) };
  }
}

export async function* exportInvoices(context: ActorContext) {
  for await (const invoice of iterateAllPages(context, listInvoices)) {
    const { snapshot, lines } = await requireInvoiceRow(context, invoice.id);
    yield { ...snapshot, ...invoice, lines };
  }
}

/** Omits the address and notes, which can hold the contact details that a refund hides. */
async function* exportRefundedCallSheets({ db, actor }: ActorContext) {
  yield* await listRefundedCalls(db, requireParty(actor));
}

/** Reads the messages directly, because `listMessages` refuses a suspended user. */
async function* exportThreads(context: ActorContext) {
  for await (const thread of iterateAllPages(context, listThreads)) {
    const views = iterateAllPages(context, ({ db }, page) => listMessageViews(db, thread.id, page));
    const messages = [];
    for await (const view of views) messages.push(maskClientId(view, context.actor.userId));
    yield { ...thread, messages };
  }
}

async function* exportWrittenReviews(context: ActorContext) {
  const views = iterateAllPages(context, ({ db, actor }, page) =>
    listAllReviewsBy(db, requireParty(actor), page),
  );
  for await (const view of views) yield toReview(context.actor, view);
}

/** The records that crew and productions both have. */
export function exportWorkData(context: ActorContext) {
  return {
    jobs: exportJobs(context),
    pencils: exportPencils(context),
    bookings: exportBookings(context),
    invoices: exportInvoices(context),
    refundedCallSheets: exportRefundedCallSheets(context),
    threads: exportThreads(context),
    reviewsWritten: exportWrittenReviews(context),
    reviewsReceived: iterateAllPages(context, listReceivedReviews),
    blocks: iterateAllPages(context, listBlocks),
  };
}
