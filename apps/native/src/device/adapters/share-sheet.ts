import { shareAsync } from "expo-sharing";

import type { ShareSheet } from "../share-sheet";
import { SHARED_FILE_DIRECTORY, writeCacheFile } from "./cache-file";

export const shareSheet: ShareSheet = {
  // The file stays until the next share, because an Android app may read it after the sheet closes.
  shareFile: async ({ fileName, mimeType, bytes }) =>
    shareAsync(writeCacheFile(SHARED_FILE_DIRECTORY, fileName, bytes), {
      mimeType,
      dialogTitle: fileName,
    }),
};
