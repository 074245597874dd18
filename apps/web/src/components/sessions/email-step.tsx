import { Link } from "@tanstack/react-router";

import { Form, FormError, SubmitButton } from "@/components/ui/form";
import { PageHeader } from "@/components/ui/page-header";
import { TextField } from "@/components/ui/text-field";
import { focusElement } from "@/lib/focus-element";
import { useSignInEmailForm } from "@dailies/client/sessions/browser-sign-in";
import { SIGN_IN_LABELS } from "@dailies/rules/sessions";

interface EmailStepProps {
  defaultEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailStep({ defaultEmail, onCodeSent }: EmailStepProps) {
  const { form, field } = useSignInEmailForm(defaultEmail, onCodeSent);
  return (
    <>
      <PageHeader eyebrow="Crew and productions" title={SIGN_IN_LABELS.title}>
        {SIGN_IN_LABELS.introduction}
      </PageHeader>
      <Form form={form}>
        <TextField
          ref={focusElement}
          field={field}
          label={SIGN_IN_LABELS.email}
          type="email"
          autoComplete="email"
          placeholder="you@example.com"
        />
        <FormError form={form} />
        <SubmitButton form={form} size="lg">
          {SIGN_IN_LABELS.sendCode}
        </SubmitButton>
      </Form>
      <p className="text-muted mt-7 border-t pt-6">
        <strong className="text-foreground font-semibold">{SIGN_IN_LABELS.newUserQuestion}</strong>{" "}
        {SIGN_IN_LABELS.newUserAnswer}
      </p>
      <p className="text-muted mt-3">
        By signing in you accept the{" "}
        <Link to="/terms" className="link">
          terms of use
        </Link>
        . The{" "}
        <Link to="/privacy" className="link">
          privacy notice
        </Link>{" "}
        says what we hold.
      </p>
    </>
  );
}
