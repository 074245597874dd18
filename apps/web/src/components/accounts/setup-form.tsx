import type { ReactNode } from "react";

import { Form, FormFooter, SubmitButton } from "@/components/ui/form";
import { PageHeader } from "@/components/ui/page-header";
import { UnsavedChangesGuard } from "@/components/ui/unsaved-changes-guard";
import { useAccount } from "@dailies/client/accounts/queries";
import type { FormStatus } from "@dailies/client/forms/field";

interface SetupFormProps {
  form: FormStatus;
  text: { title: string; description: string; submitLabel: string };
  actions?: ReactNode;
  /** `SettingsSection` elements. */
  children: ReactNode;
}

/** The page layout that Profile edit and Company setup share. */
export function SetupForm({ form, text, actions, children }: SetupFormProps) {
  const { isSetupComplete } = useAccount();
  return (
    <div className="mx-auto max-w-4xl">
      <PageHeader
        title={text.title}
        actions={actions}
        eyebrow={isSetupComplete ? undefined : "Last step"}
      >
        {text.description}
      </PageHeader>
      <Form form={form} className="gap-0">
        {children}
        <FormFooter form={form} isSticky={isSetupComplete}>
          <SubmitButton form={form} size="lg">
            {text.submitLabel}
          </SubmitButton>
        </FormFooter>
      </Form>
      <UnsavedChangesGuard form={form} />
    </div>
  );
}
