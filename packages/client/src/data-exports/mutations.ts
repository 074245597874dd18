import { useMutation } from "@tanstack/react-query";

import { DATA_ARCHIVE_TYPE, getDataArchiveName } from "@dailies/rules/data-exports";
import { MINUTE_MS } from "@dailies/rules/dates";

import { useClient } from "../context";
import { type DownloadedFile, readBytes } from "../http/read-file";

const EXPORT_TIMEOUT_MS = 10 * MINUTE_MS;

export function useDownloadData(saveFile: (file: DownloadedFile) => unknown) {
  const { http, clock } = useClient();
  return useMutation({
    async mutationFn() {
      const bytes = await readBytes(
        http.GET("/me/export/archive", { parseAs: "arrayBuffer", timeoutMs: EXPORT_TIMEOUT_MS }),
      );
      await saveFile({
        fileName: getDataArchiveName(clock.now()),
        mimeType: DATA_ARCHIVE_TYPE,
        bytes,
      });
    },
    meta: { skipsRefresh: true },
  });
}
