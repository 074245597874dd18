import { SuspensionInput } from "@dailies/api/suspensions";

import { useClient } from "../context";
import { useApiForm } from "../forms/use-api-form";

/** With `reportId`, the suspension also upholds that report. */
export function useSuspensionForm(
  { userId, reportId }: { userId: string; reportId?: string },
  onSuccess: (message: string) => unknown,
) {
  const { http } = useClient();
  const path = reportId ? "/staff/reports/{id}/suspend" : "/staff/people/{id}/suspend";
  return useApiForm({
    defaultValues: { reason: "" },
    schema: SuspensionInput,
    toInput: ({ reason }) => ({ id: reportId ?? userId, reason }),
    send: ({ id, ...body }) => http.POST(path, { params: { path: { id } }, body }),
    onSuccess: () => onSuccess("Account suspended"),
  });
}
