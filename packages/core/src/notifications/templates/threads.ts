import { toPreview } from "@dailies/rules/threads";

import type { Template } from "../template";

export const threadTemplates = {
  message_unread: ({ message, jobTitle, companyName, crewName, isForCrew, readAt }) => ({
    title: `New message from ${isForCrew ? companyName : crewName}`,
    body: `${jobTitle}: ${toPreview(message?.text ?? "")}`,
    path: `/threads/${message?.threadId}`,
    action: "Reply",
    isStale: readAt !== null,
  }),
} satisfies Record<string, Template>;
