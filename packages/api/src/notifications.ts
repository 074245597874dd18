import { oc } from "@orpc/contract";
import * as z from "zod";

import { LIMITS } from "@dailies/rules/limits";

import { Id } from "./fields";
import { definePage, PageQuery } from "./paging";

export const Notification = z
  .object({
    id: z.string(),
    type: z.string(),
    jobId: z.string().nullable(),
    pencilId: z.string().nullable(),
    bookingId: z.string().nullable(),
    title: z.string(),
    body: z.string(),
    path: z.string().describe("The screen to open, on the website and in the app."),
    isRead: z.boolean(),
    createdAt: z.date(),
  })
  .meta({ id: "Notification" });
export type Notification = z.infer<typeof Notification>;

const UnreadCount = z.object({ unreadCount: z.number().describe("Capped at 100.") });

export const notificationsContract = {
  list: oc
    .route({ method: "GET", path: "/notifications", summary: "List own notifications" })
    .input(PageQuery)
    .output(definePage(Notification)),
  countUnread: oc
    .route({ method: "GET", path: "/notifications/unread", summary: "Count unread notifications" })
    .output(UnreadCount),
  markRead: oc
    .route({
      method: "POST",
      path: "/notifications/read",
      summary: "Mark the given notifications read, or all of them",
    })
    .input(z.object({ ids: z.array(Id).max(LIMITS.pageSize).optional() }).prefault({}))
    .output(UnreadCount),
};
