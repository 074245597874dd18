import { oc } from "@orpc/contract";
import * as z from "zod";

import { CALENDAR_SOURCE_KINDS, parseCalendarUrl } from "@dailies/rules/calendar-sources";
import { LIMITS } from "@dailies/rules/limits";

import { CalendarDatesField } from "./calendar";
import { defineLine, IdParam } from "./fields";
import { defineFile } from "./files";

export const CalendarSource = z
  .object({
    id: z.string(),
    kind: z.enum(CALENDAR_SOURCE_KINDS),
    name: z.string(),
    dayCount: z.int().describe("Busy days from today onwards."),
    updatedAt: z.date(),
    problem: z.string().nullable().describe("What went wrong in the last refresh."),
  })
  .meta({ id: "CalendarSource" });
export type CalendarSource = z.infer<typeof CalendarSource>;

export const ImportPreview = z
  .object({
    dates: z.array(z.string()).describe("The busy dates in the next two years."),
    freeDates: z.array(z.string()).describe("Busy only if events marked “free” are counted."),
    unreadableEventCount: z.int(),
  })
  .meta({ id: "ImportPreview" });
export type ImportPreview = z.infer<typeof ImportPreview>;

export const CalendarSourceInput = z.object({
  kind: z.enum(["file", "device"]),
  name: defineLine("Name"),
  dates: CalendarDatesField,
});
export type CalendarSourceInput = z.infer<typeof CalendarSourceInput>;

export const SubscriptionInput = z.object({
  name: defineLine("Name"),
  url: defineLine("Calendar address", LIMITS.calendarUrlLength)
    .refine(
      (text) => parseCalendarUrl(text) !== null,
      "Paste the calendar’s whole address. It starts with https:// or webcal://.",
    )
    .overwrite((text) => parseCalendarUrl(text) ?? text),
  includesFreeEvents: z.boolean().default(false),
});
export type SubscriptionInput = z.infer<typeof SubscriptionInput>;

export const calendarSourcesContract = {
  preview: oc
    .route({
      method: "POST",
      path: "/calendar/imports",
      summary: "Find the busy dates in an .ics file, storing nothing",
    })
    .input(z.object({ file: defineFile(LIMITS.calendarFileBytes) }))
    .output(ImportPreview),
  save: oc
    .route({
      method: "POST",
      path: "/calendar/sources",
      summary: "Store busy dates, replacing the source of the same kind and name",
    })
    .input(CalendarSourceInput)
    .output(CalendarSource),
  updateDates: oc
    .route({
      method: "PUT",
      path: "/calendar/sources/{id}",
      summary: "Replace the busy dates of a device source",
    })
    .input(IdParam.extend({ dates: CalendarDatesField }))
    .output(CalendarSource),
  remove: oc
    .route({
      method: "DELETE",
      path: "/calendar/sources/{id}",
      successStatus: 204,
      summary: "Remove a source and its busy dates",
    })
    .input(IdParam)
    .output(z.void()),
  subscribe: oc
    .route({ method: "POST", path: "/calendar/subscriptions", summary: "Subscribe to a calendar" })
    .input(SubscriptionInput)
    .output(CalendarSource),
  refresh: oc
    .route({
      method: "POST",
      path: "/calendar/subscriptions/{id}/refresh",
      summary: "Refresh a subscription now",
    })
    .input(IdParam)
    .output(CalendarSource),
};
