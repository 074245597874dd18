import * as z from "zod";

export const HistoryEvent = z
  .object({
    id: z.number(),
    type: z.string(),
    label: z.string(),
    actorName: z.string().nullable().describe("Null for an automatic change."),
    createdAt: z.date(),
  })
  .meta({ id: "HistoryEvent" });
export type HistoryEvent = z.infer<typeof HistoryEvent>;
