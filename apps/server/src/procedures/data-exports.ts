import { DataExport } from "@dailies/api/data-exports";
import { buildArchive } from "@dailies/core/data-exports/archive";
import { exportData } from "@dailies/core/data-exports/export-data";

import { RATE_LIMITS } from "../guards/rate-limits";
import { signedInOrSuspended } from "../orpc/context";

export const dataExportsProcedures = {
  get: signedInOrSuspended.dataExports.get.handler(async ({ context }) => {
    await context.rateLimiter.consume(RATE_LIMITS.dataExports, context.actor.userId);
    return exportData(context);
  }),
  getArchive: signedInOrSuspended.dataExports.getArchive.handler(async ({ context }) => {
    await context.rateLimiter.consume(RATE_LIMITS.dataExports, context.actor.userId);
    // Use cases return whole rows. Parsing strips the columns that no screen shows.
    return buildArchive(context, DataExport.parse(await exportData(context)));
  }),
};
