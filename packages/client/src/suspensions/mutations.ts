import { useMutation } from "@tanstack/react-query";

import { useClient } from "../context";

export function useReinstate(id: string, onSuccess: (message: string) => unknown) {
  const { http } = useClient();
  return useMutation({
    mutationFn: () => http.POST("/staff/people/{id}/reinstate", { params: { path: { id } } }),
    onSuccess: () => onSuccess("Account reinstated"),
  });
}
