import { exportData } from "@dailies/core/data-exports/export-data";

import { RATE_LIMITS } from "../guards/rate-limits";
import { signedInOrSuspended } from "../orpc/context";

export const dataExportsProcedures = {
  get: signedInOrSuspended.dataExports.get.handler(async ({ context }) => {
    await context.rateLimiter.consume(RATE_LIMITS.dataExports, context.actor.userId);
    return exportData(context);
  }),
};
