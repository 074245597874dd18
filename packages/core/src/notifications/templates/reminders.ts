import { toLondonDate } from "@dailies/rules/london-time";

import type { Template } from "../template";
import { describeExpiry } from "./pencils";

export const reminderTemplates = {
  pencil_expiring: (values) => ({
    title: `Your pencil ${values.isForCrew ? `from ${values.companyName}` : `on ${values.crewName}`} expires soon`,
    body: `${values.jobTitle} · ${values.dates}. ${describeExpiry(values)}`,
    path: `/pencils/${values.pencilId}`,
    action: "View the pencil",
    isStale: values.pencilStatus !== "offered" && values.pencilStatus !== "held",
  }),
  booking_reminder: (values) => {
    const { job, jobTitle, isForCrew, companyName, crewName, dates } = values;
    const isDayBefore = toLondonDate(values.createdAt) === toLondonDate(values.now);
    const callTime = values.firstCallTime ?? job?.callTime;
    return {
      title: isDayBefore ? `${jobTitle} starts tomorrow` : `Booking reminder: ${jobTitle}`,
      body: [
        isForCrew ? companyName : crewName,
        dates,
        job?.town,
        callTime && `Call time ${callTime}`,
      ]
        .filter(Boolean)
        .join(" · "),
      path: `/bookings/${values.bookingId}`,
      action: "View the booking",
      isStale: !isDayBefore || values.bookingStatus !== "paid",
    };
  },
} satisfies Record<string, Template>;
