import { Form, FormError, SubmitButton } from "@/components/ui/form";
import { PageHeader } from "@/components/ui/page-header";
import { TextField } from "@/components/ui/text-field";
import { focusElement } from "@/lib/focus-element";
import { useSignInEmailForm } from "@dailies/client/sessions/browser-sign-in";

interface EmailStepProps {
  defaultEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailStep({ defaultEmail, onCodeSent }: EmailStepProps) {
  const { form, field } = useSignInEmailForm(defaultEmail, onCodeSent);
  return (
    <>
      <PageHeader eyebrow="Crew and productions" title="Sign in">
        We’ll e-mail you a six-digit code. There’s no password to remember.
      </PageHeader>
      <Form form={form}>
        <TextField
          ref={focusElement}
          field={field}
          label="E-mail address"
          type="email"
          autoComplete="email"
          placeholder="you@example.com"
        />
        <FormError form={form} />
        <SubmitButton form={form} size="lg">
          Send code
        </SubmitButton>
      </Form>
      <p className="text-muted mt-7 border-t pt-6">
        <strong className="text-foreground font-semibold">New to Dailies?</strong> The same code
        creates your account, which works on the website and in the app.
      </p>
    </>
  );
}
