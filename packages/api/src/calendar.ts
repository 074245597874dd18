import { oc } from "@orpc/contract";
import * as z from "zod";

import { DAY_STATES } from "@dailies/rules/availability";
import { sortUniqueDates } from "@dailies/rules/dates";
import { LIMITS } from "@dailies/rules/limits";

import { DateField, Id } from "./fields";
import { definePage } from "./paging";
import { Pencil } from "./pencils";

export const CalendarDay = z
  .object({
    date: z.string(),
    state: z.enum(DAY_STATES),
    bookingId: z.string().nullable(),
    pencilIds: z.array(z.string()).describe("Open pencils, first pencil first."),
    sourceIds: z.array(z.string()).describe("The blocks and outside calendars that cover it."),
  })
  .meta({ id: "CalendarDay" });
export type CalendarDay = z.infer<typeof CalendarDay>;

export const Calendar = definePage(CalendarDay)
  .extend({ pencils: z.array(Pencil).describe("The open and booked pencils behind the days.") })
  .meta({ id: "Calendar" });
export type Calendar = z.infer<typeof Calendar>;

export const CalendarDatesField = z
  .array(DateField, "Pick at least one date.")
  .max(LIMITS.calendarRangeDays, `Pick at most ${LIMITS.calendarRangeDays} dates.`)
  .overwrite(sortUniqueDates);

export const DeclinePencilIdsField = z
  .array(Id)
  .default([])
  .describe("The open pencils on the days, to decline in the same step.");

const UnavailableInput = z.object({ date: DateField, declinePencilIds: DeclinePencilIdsField });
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
