import { useMutation } from "@tanstack/react-query";

import type { RateMinimum } from "@dailies/api/types.gen";

import { useClient } from "../context";

export function useRemoveRateMinimum({ grade, effectiveFrom }: RateMinimum) {
  const { http } = useClient();
  return useMutation({
    mutationFn: () =>
      http.DELETE("/staff/rate-minimums/{grade}/{effectiveFrom}", {
        params: { path: { grade, effectiveFrom } },
      }),
  });
}

export function useImportRateMinimums(onSuccess: (rowCount: number) => void) {
  const { http } = useClient();
  return useMutation({
    mutationFn: (rows: RateMinimum[]) =>
      http.POST("/staff/rate-minimums/import", { body: { rows } }),
    onSuccess: (_response, rows) => onSuccess(rows.length),
  });
}
