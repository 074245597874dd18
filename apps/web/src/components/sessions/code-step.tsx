import { Button } from "@/components/ui/button";
import { Form, FormError, SubmitButton } from "@/components/ui/form";
import { Notice } from "@/components/ui/notice";
import { PageHeader } from "@/components/ui/page-header";
import { TextField } from "@/components/ui/text-field";
import { focusElement } from "@/lib/focus-element";
import { getErrorMessage } from "@dailies/client/http/api-error";
import { useResendSignInCode, useSignInCodeForm } from "@dailies/client/sessions/browser-sign-in";
import { SIGN_IN_LABELS } from "@dailies/rules/sessions";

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
      <PageHeader eyebrow={SIGN_IN_LABELS.title} title={SIGN_IN_LABELS.codeTitle}>
        <p className="min-w-0">
          {SIGN_IN_LABELS.codeSentTo}{" "}
          <strong className="text-foreground font-semibold">{email}</strong>.{" "}
          {SIGN_IN_LABELS.codeLifetime}
        </p>
      </PageHeader>
      <Form form={form}>
        <TextField
          ref={focusElement}
          field={field}
          label={SIGN_IN_LABELS.code}
          inputMode="numeric"
          autoComplete="one-time-code"
          inputClassName="h-14 text-center font-mono text-2xl tracking-[0.4em] sm:text-2xl"
        />
        <FormError form={form} />
        <SubmitButton form={form} size="lg">
          {SIGN_IN_LABELS.title}
        </SubmitButton>
      </Form>
      <p className="text-muted mt-5 text-center">{SIGN_IN_LABELS.junkHint}</p>
      <div className="my-3 flex flex-wrap gap-2 *:grow">
        <Button isPending={resendCode.isPending} onClick={() => resendCode.mutate()}>
          {SIGN_IN_LABELS.resend}
        </Button>
        <Button onClick={onChangeEmail}>{SIGN_IN_LABELS.changeEmail}</Button>
      </div>
      <div aria-live="polite">
        {resendCode.isSuccess && <Notice tone="free">{SIGN_IN_LABELS.resent}</Notice>}
        {resendCode.isError && <Notice tone="danger">{getErrorMessage(resendCode.error)}</Notice>}
      </div>
    </>
  );
}
