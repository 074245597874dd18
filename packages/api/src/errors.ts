import * as z from "zod";

/** The body of every 4xx and 5xx response. `message` and the values of `fields` are user-facing. */
export const ErrorBody = z
  .object({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional().describe("Messages by dotted input path."),
  })
  .meta({ id: "ErrorBody" });
export type ErrorBody = z.infer<typeof ErrorBody>;
