import { useMutation } from "@tanstack/react-query";

import { BrowserSignInInput, SignInCodeInput } from "@dailies/api/sessions";

import { useClient } from "../context";
import { useApiForm } from "../forms/use-api-form";

export function useSignInEmailForm(defaultEmail: string, onCodeSent: (email: string) => void) {
  const { http } = useClient();
  return useApiForm({
    defaultValues: { email: defaultEmail },
    schema: SignInCodeInput,
    async send(body) {
      await http.POST("/sign-in/codes", { body });
      return body.email;
    },
    onSuccess: onCodeSent,
  });
}

export function useSignInCodeForm(email: string, onSignedIn: () => unknown) {
  const { http } = useClient();
  return useApiForm({
    defaultValues: { code: "" },
    schema: BrowserSignInInput,
    toInput: ({ code }) => ({ email, code }),
    send: (body) => http.POST("/sign-in/browser", { body }),
    onSuccess: onSignedIn,
  });
}

export function useResendSignInCode(email: string) {
  const { http } = useClient();
  return useMutation({
    mutationFn: () => http.POST("/sign-in/codes", { body: { email } }),
    meta: { hasInlineError: true },
  });
}
