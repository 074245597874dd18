import { useMutation } from "@tanstack/react-query";

import { toLondonDate } from "@dailies/rules/london-time";

import { useClient } from "../context";
import { type DownloadedFile, readBytes } from "../http/read-file";

const EXPORT_TIMEOUT_MS = 120_000;

export function useDownloadData(saveFile: (file: DownloadedFile) => unknown) {
  const { http, clock } = useClient();
  return useMutation({
    async mutationFn() {
      const bytes = await readBytes(
        http.GET("/me/export", { parseAs: "arrayBuffer", timeoutMs: EXPORT_TIMEOUT_MS }),
      );
      const fileName = `dailies-data-${toLondonDate(clock.now())}.json`;
      await saveFile({ fileName, mimeType: "application/json", bytes });
    },
    meta: { skipsRefresh: true },
  });
}
