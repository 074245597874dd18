import { isPencilOpen } from "@dailies/rules/pencils";

import type { Template } from "../template";

export const diaryTemplates = {
  diary_clash: ({ pencilStatus, companyName, jobTitle, dates }) => {
    const isBooked = pencilStatus === "booked";
    const record = isBooked ? "booking" : "pencil";
    return {
      title: `Your ${record} with ${companyName} clashes with another calendar`,
      body: `${jobTitle} · ${dates}. The ${record} has not changed. Check that you can still do it.`,
      path: "/calendar",
      action: "View the clash",
      isStale: !isBooked && !(pencilStatus && isPencilOpen(pencilStatus)),
    };
  },
} satisfies Record<string, Template>;
