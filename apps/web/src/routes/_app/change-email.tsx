import { createFileRoute, useLocation } from "@tanstack/react-router";

import { CodesForm } from "@/components/email-changes/codes-form";
import { BackLink } from "@/components/ui/back-link";
import { Card } from "@/components/ui/card";
import { Form, FormError, SubmitButton } from "@/components/ui/form";
import { PageHeader } from "@/components/ui/page-header";
import { TextField } from "@/components/ui/text-field";
import { focusElement } from "@/lib/focus-element";
import type { EmailChange } from "@dailies/api/types.gen";
import { useAccount } from "@dailies/client/accounts/queries";
import { useEmailChangeForm } from "@dailies/client/email-changes/forms";
import { EMAIL_CHANGE_LABELS } from "@dailies/client/email-changes/labels";
import { SCREEN_TITLES } from "@dailies/client/screen-titles";

export const Route = createFileRoute("/_app/change-email")({ component: ChangeEmailPage });

function ChangeEmailPage() {
  const { email } = useAccount();
  const navigate = Route.useNavigate();
  const storedChange = useLocation().state.emailChange;
  // History outlives a session, so `storedChange` can belong to another account.
  const change = storedChange?.oldEmail === email ? storedChange : undefined;
  const setChange = (emailChange?: EmailChange) =>
    navigate({ state: { emailChange }, replace: true });
  const form = useEmailChangeForm(setChange);
  return (
    <div className="mx-auto max-w-xl">
      <PageHeader
        eyebrow={<BackLink to="/settings">{SCREEN_TITLES.settings}</BackLink>}
        title={SCREEN_TITLES.changeEmail}
      >
        {change ? EMAIL_CHANGE_LABELS.codesSent : EMAIL_CHANGE_LABELS.introduction}
      </PageHeader>
      {change ? (
        <CodesForm change={change} onRestart={() => setChange(undefined)} />
      ) : (
        <Card>
          <Form form={form}>
            <dl>
              <dt className="font-medium">{EMAIL_CHANGE_LABELS.oldEmail}</dt>
              <dd className="text-muted mt-1">{email}</dd>
            </dl>
            <form.Field name="email">
              {(field) => (
                <TextField
                  ref={focusElement}
                  field={field}
                  label={EMAIL_CHANGE_LABELS.newEmail}
                  type="email"
                  autoComplete="email"
                />
              )}
            </form.Field>
            <FormError form={form} />
            <SubmitButton form={form} className="sm:self-start">
              {EMAIL_CHANGE_LABELS.sendCodes}
            </SubmitButton>
          </Form>
        </Card>
      )}
    </div>
  );
}
