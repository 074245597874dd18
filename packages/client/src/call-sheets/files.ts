import { API_BASE_PATH } from "@dailies/api/http";

import type { DownloadedFile } from "../http/read-file";

export function getCallSheetPdfPath(id: string): string {
  return `${API_BASE_PATH}/call-sheets/${encodeURIComponent(id)}/pdf`;
}

export function toCallSheetFile(bytes: DownloadedFile["bytes"]): DownloadedFile {
  return { fileName: "call-sheet.pdf", mimeType: "application/pdf", bytes };
}
