import { oc } from "@orpc/contract";
import * as z from "zod";

import { LIMITS } from "@dailies/rules/limits";

import { BookingDetail } from "./bookings";
import { CompanySummary } from "./companies";
import { CrewParty } from "./crew";
import { defineLine, defineRequiredText, Id, IdParam } from "./fields";
import { HistoryEvent } from "./history";
import { JobSummary } from "./jobs";
import { definePage, PageQuery } from "./paging";
import { Pencil } from "./pencils";

export const Message = z
  .object({
    id: z.string(),
    threadId: z.string(),
    sequence: z.number().describe("Counts from 1 within the thread, without gaps."),
    clientId: z.string(),
    senderUserId: z.string(),
    senderName: z.string().nullable().describe("A production user's typed name."),
    text: z.string(),
    isMasked: z.boolean().describe("True if contact details were hidden from the text."),
    createdAt: z.date(),
  })
  .meta({ id: "Message" });
export type Message = z.infer<typeof Message>;

export const Thread = z
  .object({
    id: z.string(),
    jobId: z.string(),
    crewUserId: z.string(),
    job: JobSummary,
    company: CompanySummary,
    crew: CrewParty,
    lastMessage: Message.pick({ senderUserId: true, text: true, createdAt: true }).nullable(),
    unreadCount: z.number().describe("The other side's messages that this user has not read."),
  })
  .meta({ id: "Thread" });
export type Thread = z.infer<typeof Thread>;

export const ThreadDetail = Thread.extend({
  pencils: z.array(Pencil).describe("Newest first."),
  bookings: z.array(BookingDetail).describe("Paid and refunded bookings, newest first."),
  history: z.array(HistoryEvent),
  hasPaidBooking: z.boolean().describe("While false, new messages are masked."),
  closedReason: z.string().nullable().describe("Why a message would be refused now."),
}).meta({ id: "ThreadDetail" });
export type ThreadDetail = z.infer<typeof ThreadDetail>;

const ThreadInput = z.object({ jobId: Id, crewUserId: Id });
export type ThreadInput = z.infer<typeof ThreadInput>;

/** The payload of the Socket.IO event `thread:join`. */
export const ThreadJoinInput = z.object({ threadId: Id });

/** The payload of the Socket.IO event `message:send`. */
export const MessageInput = ThreadJoinInput.extend({
  clientId: defineLine("Client id"),
  text: defineRequiredText("A message", LIMITS.messageLength),
});
export type MessageInput = z.infer<typeof MessageInput>;

const UnreadCount = z.object({ unreadCount: z.number() });

export const threadsContract = {
  open: oc
    .route({
      method: "POST",
      path: "/threads",
      summary: "Create or find the thread of a job and a crew member",
    })
    .input(ThreadInput)
    .output(ThreadDetail),
  list: oc
    .route({
      method: "GET",
      path: "/threads",
      summary: "List own threads that have messages, latest message first",
    })
    .input(PageQuery)
    .output(definePage(Thread)),
  countUnread: oc
    .route({ method: "GET", path: "/threads/unread", summary: "Count unread messages" })
    .output(UnreadCount),
  get: oc
    .route({ method: "GET", path: "/threads/{id}", summary: "Get a thread" })
    .input(IdParam)
    .output(ThreadDetail),
  listMessages: oc
    .route({
      method: "GET",
      path: "/threads/{id}/messages",
      summary: "List a thread's messages, newest first",
    })
    .input(PageQuery.extend(IdParam.shape))
    .output(definePage(Message)),
  markRead: oc
    .route({
      method: "POST",
      path: "/threads/{id}/read",
      summary: "Mark a thread read up to a sequence number, and count what remains unread in it",
    })
    .input(
      IdParam.extend({ sequence: z.int32("That message is not in this conversation.").min(1) }),
    )
    .output(UnreadCount),
};
