import { useMutation } from "@tanstack/react-query";

import { useClient } from "../context";

export function useWithdrawApplication(id: string) {
  const { http } = useClient();
  return useMutation({
    mutationFn: () => http.POST("/applications/{id}/withdraw", { params: { path: { id } } }),
  });
}

export function useDeclineApplication(id: string) {
  const { http } = useClient();
  return useMutation({
    mutationFn: () => http.POST("/applications/{id}/decline", { params: { path: { id } } }),
  });
}
