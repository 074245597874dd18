import { listCancellations } from "@dailies/db/queries/cancellations";
import { listPencilViews } from "@dailies/db/queries/pencils";
import { listMessageViews } from "@dailies/db/queries/thread-messages";

import { requireParty } from "../access";
import { listBlocks } from "../blocks/blocks";
import { listBookings } from "../bookings/read";
import type { ActorContext } from "../context";
import { listHistory } from "../history/history";
import { listInvoices } from "../invoices/read";
import { listJobs } from "../jobs/read";
import { toPencil } from "../pencils/read";
import { listReceivedReviews, listWrittenReviews } from "../reviews/read";
import { maskClientId } from "../threads/client-id";
import { listThreads } from "../threads/read";
import { listAllPages } from "./all-pages";

async function exportPencils(context: ActorContext) {
  const now = context.clock.now();
  const views = await listAllPages(context, ({ db, actor }, page) =>
    listPencilViews(db, requireParty(actor), { ...page, openOnly: false }, now),
  );
  const pencils = [];
  for (const view of views) {
    pencils.push({ ...toPencil(view, now), history: await listHistory(context, view) });
  }
  return pencils;
}

export async function exportBookings(context: ActorContext) {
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

/** The records that crew and productions both have. */
export async function exportWorkData(context: ActorContext) {
  return {
    jobs: await listAllPages(context, listJobs),
    pencils: await exportPencils(context),
    bookings: await exportBookings(context),
    invoices: await listAllPages(context, listInvoices),
    threads: await exportThreads(context),
    reviewsWritten: await listAllPages(context, listWrittenReviews),
    reviewsReceived: await listAllPages(context, listReceivedReviews),
    blocks: await listAllPages(context, listBlocks),
  };
}
