import { streamArchive } from "@dailies/core/data-exports/archive";
import { exportData } from "@dailies/core/data-exports/export-data";
import { DATA_ARCHIVE_TYPE, getDataArchiveName } from "@dailies/rules/data-exports";

import { streamJson } from "../http/data-export-json";
import { createResponseStream } from "../http/response-stream";
import { signedInOrSuspended } from "../orpc/context";

const { dataExports } = signedInOrSuspended;

export const dataExportsProcedures = {
  get: dataExports.get.handler(async ({ context }) => ({
    headers: { "content-type": "application/json" },
    body: createResponseStream(streamJson(await exportData(context)), context.logger),
  })),
  getArchive: dataExports.getArchive.handler(async ({ context }) => {
    const data = await exportData(context);
    return {
      headers: {
        "content-type": DATA_ARCHIVE_TYPE,
        "content-disposition": `attachment; filename="${getDataArchiveName(data.exportedAt)}"`,
      },
      body: createResponseStream(streamArchive(context, streamJson(data)), context.logger),
    };
  }),
};
