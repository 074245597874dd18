import { EmailChangeCodes, EmailChangeInput } from "@dailies/api/email-changes";
import type { EmailChange } from "@dailies/api/types.gen";

import { useClient } from "../context";
import { useApiForm } from "../forms/use-api-form";
import { readData } from "../http/read-data";

export function useEmailChangeForm(onCodesSent: (change: EmailChange) => unknown) {
  const { http } = useClient();
  return useApiForm({
    defaultValues: { email: "" },
    schema: EmailChangeInput,
    send: (body) => readData(http.POST("/me/email-change", { body })),
    onSuccess: onCodesSent,
  });
}

export function useEmailChangeCodesForm(onSuccess: (message: string) => unknown) {
  const { http } = useClient();
  return useApiForm({
    defaultValues: { oldEmailCode: "", newEmailCode: "" },
    schema: EmailChangeCodes,
    send: (body) => http.POST("/me/email-change/confirm", { body }),
    onSuccess: () => onSuccess("E-mail address changed"),
  });
}
