import {
  countUnreadNotifications,
  listNotifications,
  markNotificationsRead,
} from "@dailies/core/notifications/read";

import { signedInOrSuspended } from "../orpc/context";

export const notificationsProcedures = {
  list: signedInOrSuspended.notifications.list.handler(({ context, input }) =>
    listNotifications(context, input),
  ),
  countUnread: signedInOrSuspended.notifications.countUnread.handler(({ context }) =>
    countUnreadNotifications(context),
  ),
  markRead: signedInOrSuspended.notifications.markRead.handler(({ context, input }) =>
    markNotificationsRead(context, input.ids),
  ),
};
