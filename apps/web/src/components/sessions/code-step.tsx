import { Button } from "@/components/ui/button";
import { Form, FormError, SubmitButton } from "@/components/ui/form";
import { Notice } from "@/components/ui/notice";
import { PageHeader } from "@/components/ui/page-header";
import { TextField } from "@/components/ui/text-field";
import { focusElement } from "@/lib/focus-element";
import { getErrorMessage } from "@dailies/client/http/api-error";
import { useResendSignInCode, useSignInCodeForm } from "@dailies/client/sessions/browser-sign-in";
import { SIGN_IN_CODE } from "@dailies/rules/sessions";

interface CodeStepProps {
  email: string;
  onChangeEmail: () => void;
  onSignedIn: () => unknown;
}

export function CodeStep({ email, onChangeEmail, onSignedIn }: CodeStepProps) {
  const { form, field } = useSignInCodeForm(email, onSignedIn);
  const resendCode = useResendSignInCode(email);
  return (
    <>
      <PageHeader eyebrow="Sign in" title="Check your e-mail">
        <p className="min-w-0">
          We sent a code to <strong className="text-foreground font-semibold">{email}</strong>. It
          works once, for {SIGN_IN_CODE.lifetimeMinutes} minutes.
        </p>
      </PageHeader>
      <Form form={form}>
        <TextField
          ref={focusElement}
          field={field}
          label="Six-digit code"
          inputMode="numeric"
          autoComplete="one-time-code"
          inputClassName="h-14 text-center font-mono text-2xl tracking-[0.4em] sm:text-2xl"
        />
        <FormError form={form} />
        <SubmitButton form={form} size="lg">
          Sign in
        </SubmitButton>
      </Form>
      <div className="my-3 flex flex-wrap justify-center">
        <Button
          variant="ghost"
          isPending={resendCode.isPending}
          onClick={() => resendCode.mutate()}
        >
          Send a new code
        </Button>
        <Button variant="ghost" onClick={onChangeEmail}>
          Change address
        </Button>
      </div>
      <div aria-live="polite">
        {resendCode.isSuccess && <Notice tone="free">A new code is on its way.</Notice>}
        {resendCode.isError && <Notice tone="danger">{getErrorMessage(resendCode.error)}</Notice>}
      </div>
    </>
  );
}
