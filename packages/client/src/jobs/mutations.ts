import { useMutation } from "@tanstack/react-query";

import { useClient } from "../context";

export function useCancelJob(id: string) {
  const { http } = useClient();
  return useMutation({
    mutationFn: () => http.POST("/jobs/{id}/cancel", { params: { path: { id } } }),
  });
}

export function useAddPlace(jobId: string) {
  const { http } = useClient();
  return useMutation({
    mutationFn: () => http.POST("/jobs/{id}/places", { params: { path: { id: jobId } } }),
  });
}
