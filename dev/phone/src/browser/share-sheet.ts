import type { ShareSheet } from "@/device/share-sheet";

/** Downloads the file in place of the share sheet. */
export const shareSheet: ShareSheet = {
  async shareFile({ fileName, mimeType, bytes }) {
    const href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
    Object.assign(document.createElement("a"), { href, download: fileName }).click();
  },
};
