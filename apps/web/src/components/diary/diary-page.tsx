import type { ReactNode } from "react";

import { BackLink } from "@/components/ui/back-link";
import { Card } from "@/components/ui/card";
import { Form, FormError, SubmitButton } from "@/components/ui/form";
import { PageHeader } from "@/components/ui/page-header";
import { UnsavedChangesGuard } from "@/components/ui/unsaved-changes-guard";
import type { FormStatus } from "@dailies/client/forms/field";
import { SCREEN_TITLES } from "@dailies/client/screen-titles";

interface DiaryPageProps {
  title: string;
  description: string;
  children: ReactNode;
}

export function DiaryPage({ title, description, children }: DiaryPageProps) {
  return (
    <div className="mx-auto max-w-2xl">
      <PageHeader
        title={title}
        eyebrow={<BackLink to="/calendar">{SCREEN_TITLES.calendar}</BackLink>}
      >
        {description}
      </PageHeader>
      <div className="flex flex-col gap-7">{children}</div>
    </div>
  );
}

interface DiaryFormProps {
  form: FormStatus;
  submitLabel: string;
  children: ReactNode;
}

export function DiaryForm({ form, submitLabel, children }: DiaryFormProps) {
  return (
    <Card>
      <Form form={form}>
        {children}
        <FormError form={form} />
        <SubmitButton form={form} size="lg" className="sm:self-start">
          {submitLabel}
        </SubmitButton>
      </Form>
      <UnsavedChangesGuard form={form} />
    </Card>
  );
}
