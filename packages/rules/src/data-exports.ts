import { toLondonDate } from "./london-time";

export const DATA_ARCHIVE_TYPE = "application/zip";

/** The latest invoices and credit notes that an archive holds as PDFs. Its JSON holds them all. */
export const MAX_ARCHIVED_INVOICE_COUNT = 500;

export function getDataArchiveName(exportedAt: Date): string {
  return `dailies-data-${toLondonDate(exportedAt)}.zip`;
}
