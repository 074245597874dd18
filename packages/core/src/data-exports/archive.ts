import { strToU8, type Zippable, zipSync } from "fflate";

import type { DataExport } from "@dailies/api/data-exports";
import { listUploadedFiles } from "@dailies/db/queries/data-exports";
import { DATA_ARCHIVE_TYPE, getDataArchiveName } from "@dailies/rules/data-exports";

import type { ActorContext } from "../context";

const FILE_EXTENSIONS = { "image/jpeg": "jpg", "application/pdf": "pdf" };

/** Builds a ZIP file of `data`, which is written as it is, and the actor's uploaded files. */
export async function buildArchive(context: ActorContext, data: DataExport): Promise<File> {
  const entries: Zippable = { "data.json": strToU8(JSON.stringify(data, null, 2)) };
  for (const file of await listUploadedFiles(context.db, context.actor.userId)) {
    const name = file.badgeType ? `badge-${file.badgeType}` : "photo";
    entries[`${name}.${FILE_EXTENSIONS[file.contentType]}`] = file.content;
  }
  // Compression would block the event loop, and JPEG and PDF gain nothing from it.
  return new File([zipSync(entries, { level: 0 })], getDataArchiveName(data.exportedAt), {
    type: DATA_ARCHIVE_TYPE,
  });
}
