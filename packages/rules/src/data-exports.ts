import { toLondonDate } from "./london-time";

export const DATA_ARCHIVE_TYPE = "application/zip";

export function getDataArchiveName(exportedAt: Date): string {
  return `dailies-data-${toLondonDate(exportedAt)}.zip`;
}
