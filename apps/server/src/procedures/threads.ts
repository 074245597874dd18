import { openThread } from "@dailies/core/threads/open";
import { getThread, listMessages, listThreads } from "@dailies/core/threads/read";
import { countUnreadMessages, markThreadRead } from "@dailies/core/threads/read-state";

import { signedIn } from "../orpc/context";

const { threads } = signedIn;

export const threadsProcedures = {
  open: threads.open.handler(({ context, input }) => openThread(context, input)),
  list: threads.list.handler(({ context, input }) => listThreads(context, input)),
  countUnread: threads.countUnread.handler(({ context }) => countUnreadMessages(context)),
  get: threads.get.handler(({ context, input }) => getThread(context, input.id)),
  listMessages: threads.listMessages.handler(({ context, input }) => listMessages(context, input)),
  markRead: threads.markRead.handler(({ context, input }) => markThreadRead(context, input)),
};
