import { oc } from "@orpc/contract";
import * as z from "zod";

import { removeSecurity } from "./sessions";

/** @public Exported for scripts/generate.ts, which names its type. */
export const Operator = z
  .object({
    name: z.string(),
    address: z.string(),
    email: z.string(),
    vatNumber: z.string().nullable(),
  })
  .meta({ id: "Operator" });

export const legalContract = {
  getOperator: oc
    .route({
      method: "GET",
      path: "/operator",
      summary: "Get who runs this service",
      spec: removeSecurity,
    })
    .output(Operator),
};
