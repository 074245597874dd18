import { oc } from "@orpc/contract";
import * as z from "zod";

import { CalendarSource } from "./calendar-sources";
import { DayBlock } from "./day-blocks";
import { DateField } from "./fields";
import { OutsidePencil } from "./outside-pencils";

export const Diary = z
  .object({
    confirmedAt: z.date(),
    blocks: z.array(DayBlock),
    outsidePencils: z.array(OutsidePencil),
    sources: z.array(CalendarSource),
    feedUrl: z.string().nullable(),
  })
  .meta({ id: "Diary" });
export type Diary = z.infer<typeof Diary>;

const PeriodTotal = z.object({
  dayCount: z.int(),
  earnedPence: z.int().describe("Day rates and kit hire of the paid days, before VAT."),
});

export const DiaryTotals = z
  .object({ month: PeriodTotal, taxYear: PeriodTotal })
  .meta({ id: "DiaryTotals" });
export type DiaryTotals = z.infer<typeof DiaryTotals>;

export const diaryContract = {
  get: oc
    .route({
      method: "GET",
      path: "/diary",
      summary: "Get own blocks, outside pencils, sources and feed",
    })
    .output(Diary),
  confirm: oc
    .route({ method: "POST", path: "/diary/confirm", summary: "Confirm that the diary is current" })
    .output(Diary),
  getTotals: oc
    .route({
      method: "GET",
      path: "/diary/totals",
      summary: "Get days booked and earned in a date’s month and tax year",
    })
    .input(z.object({ date: DateField }))
    .output(DiaryTotals),
  createFeed: oc
    .route({ method: "PUT", path: "/diary/feed", summary: "Create the private calendar feed" })
    .output(Diary),
  revokeFeed: oc
    .route({ method: "DELETE", path: "/diary/feed", summary: "Revoke the private calendar feed" })
    .output(Diary),
};
