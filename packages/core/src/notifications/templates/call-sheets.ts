import { formatDay } from "@dailies/rules/date-format";

import type { Template, TemplateValues } from "../template";

function describeCall({
  callSheetId,
  callSheetDate,
  call,
  bookingId,
  bookingStatus,
  jobTitle,
}: TemplateValues) {
  if (!call || !callSheetDate || bookingStatus !== "paid") {
    return {
      body: `${jobTitle}. This call sheet no longer applies.`,
      path: `/bookings/${bookingId}`,
      action: "View the booking",
      isStale: true,
    };
  }
  return {
    body: `${jobTitle} · ${formatDay(callSheetDate)} · ${call.callTime} call`,
    path: `/call-sheets/${callSheetId}`,
    action: "Read and confirm",
    isStale: call.confirmedAt !== null,
  };
}

export const callSheetTemplates = {
  call_sheet_sent: (values) => ({
    ...describeCall(values),
    title: `${values.companyName} has sent your call sheet`,
  }),
  call_sheet_changed: (values) => ({
    ...describeCall(values),
    title: "Your call sheet has changed: please confirm it",
  }),
  call_sheet_reminder: (values) => ({
    ...describeCall(values),
    title: `${values.companyName} is waiting for you to confirm your call sheet`,
  }),
  call_sheet_withdrawn: ({ companyName, jobTitle, bookingId, bookingStatus }) => ({
    title: `${companyName} has moved the shoot and withdrawn a call sheet`,
    body: `${jobTitle}. Your booking stands unless it is cancelled. Check with the production before you travel.`,
    path: `/bookings/${bookingId}`,
    action: "View the booking",
    isStale: bookingStatus !== "paid",
  }),
} satisfies Record<string, Template>;
