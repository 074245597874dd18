import { useMutation } from "@tanstack/react-query";
import { useState } from "react";

import { getAccountQuery } from "../accounts/queries";
import { useClient } from "../context";
import type { FormField, FormStatus } from "../forms/field";
import { ApiError, getErrorMessage } from "../http/api-error";
import { readData } from "../http/read-data";

/** Leaves validation to the server, which keeps zod and TanStack Form out of the sign-in screen. */
function useSingleFieldForm(
  name: string,
  defaultValue: string,
  send: (value: string) => Promise<void>,
) {
  const [value, setValue] = useState(defaultValue);
  const {
    mutate,
    isPending,
    error,
    variables: sentValue,
  } = useMutation({ mutationFn: send, meta: { hasInlineError: true, skipsRefresh: true } });
  const fieldError = error instanceof ApiError ? error.fields[name] : undefined;

  const field: FormField<string> = {
    name,
    state: { value, meta: { errors: value === sentValue ? [fieldError] : [] } },
    handleChange: setValue,
  };
  const form: FormStatus = {
    async submit() {
      if (!isPending) await new Promise((resolve) => mutate(value, { onSettled: resolve }));
    },
    isSubmitting: isPending,
    hasUnsavedChanges: false,
    errorMessage: error && fieldError === undefined ? getErrorMessage(error) : undefined,
  };
  return { form, field };
}

export function useSignInEmailForm(defaultEmail: string, onCodeSent: (email: string) => void) {
  const { http } = useClient();
  return useSingleFieldForm("email", defaultEmail, async (email) => {
    const recipient = await readData(http.POST("/sign-in/codes", { body: { email } }));
    onCodeSent(recipient.email);
  });
}

export function useSignInCodeForm(email: string, onSignedIn: () => unknown) {
  const client = useClient();
  return useSingleFieldForm("code", "", async (code) => {
    const body = { email, code };
    const { account } = await readData(client.http.POST("/sign-in/browser", { body }));
    // The first screen chooses its queries by role, and would otherwise wait for `/me`.
    client.queryClient.setQueryData(getAccountQuery(client).queryKey, account);
    await onSignedIn();
  });
}

export function useResendSignInCode(email: string) {
  const { http } = useClient();
  return useMutation({
    mutationFn: () => http.POST("/sign-in/codes", { body: { email } }),
    meta: { hasInlineError: true },
  });
}
