import { oc } from "@orpc/contract";
import * as z from "zod";

import { DAY_STATES } from "@dailies/rules/availability";

import { DateField, Id } from "./fields";
import { definePage } from "./paging";
import { Pencil } from "./pencils";

export const CalendarDay = z
  .object({
    date: z.string(),
    state: z.enum(DAY_STATES),
    bookingId: z.string().nullable(),
    pencilIds: z.array(z.string()).describe("Open pencils, first pencil first."),
  })
  .meta({ id: "CalendarDay" });
export type CalendarDay = z.infer<typeof CalendarDay>;

export const Calendar = definePage(CalendarDay)
  .extend({ pencils: z.array(Pencil).describe("The open and booked pencils behind the days.") })
  .meta({ id: "Calendar" });
export type Calendar = z.infer<typeof Calendar>;

const UnavailableInput = z.object({
  date: DateField,
  declinePencilIds: z
    .array(Id)
    .default([])
    .describe("The day's open pencils, to decline in the same step."),
});
export type UnavailableInput = z.infer<typeof UnavailableInput>;

export const calendarContract = {
  get: oc
    .route({ method: "GET", path: "/calendar", summary: "Get own calendar, one item a day" })
    .input(z.object({ from: DateField, to: DateField }))
    .output(Calendar),
  markUnavailable: oc
    .route({ method: "PUT", path: "/unavailable/{date}", summary: "Mark a day unavailable" })
    .input(UnavailableInput)
    .output(CalendarDay),
  clearUnavailable: oc
    .route({ method: "DELETE", path: "/unavailable/{date}", summary: "Mark a day free again" })
    .input(z.object({ date: DateField }))
    .output(CalendarDay),
};
