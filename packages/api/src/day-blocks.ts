import { oc } from "@orpc/contract";
import * as z from "zod";

import { LIMITS } from "@dailies/rules/limits";

import { CalendarDatesField, DeclinePencilIdsField } from "./calendar";
import { DateField, defineOptionalLine, IdParam } from "./fields";

export const DayBlock = z
  .object({
    id: z.string(),
    note: z.string().nullable().describe("Private to the crew member."),
    weekdays: z.array(z.int()).nullable().describe("Set for a weekly pattern. 0 is Monday."),
    dates: z.array(z.string()).describe("From today onwards."),
  })
  .meta({ id: "DayBlock" });
export type DayBlock = z.infer<typeof DayBlock>;

const sharedFields = {
  note: defineOptionalLine("Note", LIMITS.noteLength),
  declinePencilIds: DeclinePencilIdsField,
};

export const DayBlockInput = z.discriminatedUnion(
  "kind",
  [
    z.object({
      kind: z.literal("dates"),
      dates: CalendarDatesField.min(1, "Pick at least one date."),
      ...sharedFields,
    }),
    z
      .object({
        kind: z.literal("weekly"),
        weekdays: z
          .array(z.int("Pick days from Monday to Sunday.").min(0).max(6))
          .min(1, "Pick at least one weekday.")
          .max(7),
        from: DateField,
        to: DateField,
        ...sharedFields,
      })
      .refine(({ from, to }) => from <= to, {
        path: ["to"],
        error: "The last date cannot be before the first.",
      }),
  ],
  "Choose dates or a weekly pattern.",
);
export type DayBlockInput = z.infer<typeof DayBlockInput>;

export const dayBlocksContract = {
  create: oc
    .route({ method: "POST", path: "/day-blocks", summary: "Block dates or a weekly pattern" })
    .input(DayBlockInput)
    .output(DayBlock),
  remove: oc
    .route({
      method: "DELETE",
      path: "/day-blocks/{id}",
      successStatus: 204,
      summary: "Remove a block",
    })
    .input(IdParam)
    .output(z.void()),
};
