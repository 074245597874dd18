import type { DownloadedFile } from "@dailies/client/http/read-file";

/** Safari reads the object URL after the click has returned. */
const REVOKE_DELAY_MS = 60_000;

export function saveFile({ fileName, mimeType, bytes }: DownloadedFile): void {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), REVOKE_DELAY_MS);
}
