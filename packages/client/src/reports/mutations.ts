import { useMutation } from "@tanstack/react-query";

import { useClient } from "../context";

export function useDecideReport(id: string, decision: "dismiss" | "hide") {
  const { http } = useClient();
  return useMutation({
    mutationFn: () => http.POST(`/staff/reports/{id}/${decision}`, { params: { path: { id } } }),
  });
}
