import { useState } from "react";

import { EmailChangeCodes, EmailChangeInput } from "@dailies/api/email-changes";
import type { EmailChange } from "@dailies/api/types.gen";

import { useClient } from "../context";
import { useApiForm } from "../forms/use-api-form";
import { readData } from "../http/read-data";

/** `change` is set once the codes are sent. `restart` clears it and keeps the typed address. */
export function useEmailChangeForm() {
  const { http } = useClient();
  const [change, setChange] = useState<EmailChange | null>(null);
  const form = useApiForm({
    defaultValues: { email: "" },
    schema: EmailChangeInput,
    send: (body) => readData(http.POST("/me/email-change", { body })),
    onSuccess: setChange,
  });
  return { form, change, restart: () => setChange(null) };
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
