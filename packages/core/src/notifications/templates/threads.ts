import { toPreview } from "@dailies/rules/threads";

import type { Template } from "../template";

export const threadTemplates = {
  message_unread: ({ message, jobTitle, companyName, crewName, isForCrew }) => ({
    title: `New message from ${isForCrew ? companyName : crewName}`,
    body: `${jobTitle}: ${toPreview(message?.text ?? "")}`,
    path: `/threads/${message?.threadId}`,
  }),
} satisfies Record<string, Template>;
