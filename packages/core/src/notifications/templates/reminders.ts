import { toLondonDate } from "@dailies/rules/london-time";

import type { Template, TemplateValues } from "../template";
import { describeShootMove } from "./jobs";
import { describeExpiry } from "./pencils";

function describeBookingStart(values: TemplateValues): string {
  const { job, isForCrew, companyName, crewName, dates } = values;
  const callTime = values.firstCallTime ?? job?.callTime;
  return [isForCrew ? companyName : crewName, dates, job?.town, callTime && `Call time ${callTime}`]
    .filter(Boolean)
    .join(" · ");
}

function hasFirstDayMoved({ job, pencil }: TemplateValues): boolean {
  return job?.supersededDates.some((date) => date === pencil?.dates[0]) ?? false;
}

export const reminderTemplates = {
  pencil_expiring: (values) => ({
    title: `Your pencil ${values.isForCrew ? `from ${values.companyName}` : `on ${values.crewName}`} expires soon`,
    body: `${values.jobTitle} · ${values.dates}. ${describeExpiry(values)}`,
    path: `/pencils/${values.pencilId}`,
    action: "View the pencil",
    isStale: values.pencilStatus !== "offered" && values.pencilStatus !== "held",
  }),
  booking_reminder: (values) => {
    const { jobTitle } = values;
    const isDayBefore = toLondonDate(values.createdAt) === toLondonDate(values.now);
    const hasMoved = hasFirstDayMoved(values);
    return {
      title:
        isDayBefore && !hasMoved ? `${jobTitle} starts tomorrow` : `Booking reminder: ${jobTitle}`,
      body: hasMoved ? describeShootMove(values) : describeBookingStart(values),
      path: `/bookings/${values.bookingId}`,
      action: "View the booking",
      isStale: !isDayBefore || values.bookingStatus !== "paid",
    };
  },
} satisfies Record<string, Template>;
