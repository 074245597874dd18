import { useMutation } from "@tanstack/react-query";

import { useClient } from "../context";

const DECISION_MESSAGES = { dismiss: "Report dismissed", hide: "Hidden, and the report upheld" };

export function useDecideReport(
  id: string,
  decision: keyof typeof DECISION_MESSAGES,
  onSuccess: (message: string) => unknown,
) {
  const { http } = useClient();
  return useMutation({
    mutationFn: () => http.POST(`/staff/reports/{id}/${decision}`, { params: { path: { id } } }),
    onSuccess: () => onSuccess(DECISION_MESSAGES[decision]),
  });
}
