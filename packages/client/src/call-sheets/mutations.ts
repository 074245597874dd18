import { useMutation } from "@tanstack/react-query";

import type { CallSheet, CrewCallSheet } from "@dailies/api/types.gen";
import { COST_REPORT_FILE_NAME } from "@dailies/rules/call-sheets";

import { useClient } from "../context";
import { type DownloadedFile, readBytes } from "../http/read-file";

export function useConfirmCallSheet({ id, revision }: CrewCallSheet) {
  const { http } = useClient();
  return useMutation({
    mutationFn: () =>
      http.POST("/call-sheets/{id}/confirm", { params: { path: { id } }, body: { revision } }),
  });
}

export function useRemindCrew(
  { shootId, date }: CallSheet,
  onSuccess: (message: string) => unknown,
) {
  const { http } = useClient();
  return useMutation({
    mutationFn: () =>
      http.POST("/shoots/{id}/call-sheets/{date}/remind", {
        params: { path: { id: shootId, date } },
      }),
    onSuccess: () => onSuccess("Reminded. Crew get at most one reminder an hour."),
  });
}

export function useCostReportExport(shootId: string, saveFile: (file: DownloadedFile) => unknown) {
  const { http } = useClient();
  return useMutation({
    async mutationFn() {
      const bytes = await readBytes(
        http.GET("/shoots/{id}/cost-report", {
          params: { path: { id: shootId } },
          parseAs: "arrayBuffer",
        }),
      );
      await saveFile({ fileName: COST_REPORT_FILE_NAME, mimeType: "text/csv", bytes });
    },
    meta: { skipsRefresh: true },
  });
}
