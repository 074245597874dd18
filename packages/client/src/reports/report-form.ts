import { ReportInput } from "@dailies/api/reports";

import { useClient } from "../context";
import { useApiForm } from "../forms/use-api-form";
import type { ReportSubject } from "./labels";

export function useReportForm(subject: ReportSubject, onSuccess: (message: string) => unknown) {
  const { http } = useClient();
  return useApiForm({
    defaultValues: { reason: "", details: "" },
    schema: ReportInput,
    toInput: (values) => ({ ...subject, ...values }),
    send: (body) => http.POST("/reports", { body }),
    onSuccess: () => onSuccess("Report sent. Thank you."),
  });
}
