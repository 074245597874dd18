import type { DownloadedFile } from "@dailies/client/http/read-file";

export interface ShareSheet {
  /** Opens the system's share sheet, from which the user can also save or print `file`. */
  shareFile: (file: DownloadedFile) => Promise<void>;
}
