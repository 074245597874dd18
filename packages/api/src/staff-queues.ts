import { oc } from "@orpc/contract";
import * as z from "zod";

/** @public Exported for scripts/generate.ts, which names its type. */
export const StaffQueueCounts = z
  .object({
    badges: z.number(),
    cancellations: z.number(),
    attention: z.number().describe("Bookings whose payment or suspended party needs attention."),
    reports: z.number(),
  })
  .meta({ id: "StaffQueueCounts" });
export type StaffQueueCounts = z.infer<typeof StaffQueueCounts>;

export const staffQueuesContract = {
  count: oc
    .route({ method: "GET", path: "/staff/queues", summary: "Count what is waiting for staff" })
    .output(StaffQueueCounts),
};
