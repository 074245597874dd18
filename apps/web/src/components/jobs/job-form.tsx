import { useNavigate } from "@tanstack/react-router";
import { toast } from "sonner";

import { DayRateField } from "@/components/rate-minimums/day-rate-field";
import { RoleFields } from "@/components/roles/role-fields";
import { BackLink } from "@/components/ui/back-link";
import { Button } from "@/components/ui/button";
import { DatesField } from "@/components/ui/dates-field";
import { focusFirstInvalidControl, Form, FormFooter, SubmitButton } from "@/components/ui/form";
import { PageHeader } from "@/components/ui/page-header";
import { SwitchField } from "@/components/ui/switch";
import { TextareaField, TextField } from "@/components/ui/text-field";
import { UnsavedChangesGuard } from "@/components/ui/unsaved-changes-guard";
import { COMMON_LABELS } from "@dailies/client/common-labels";
import { JOB_FIELD_TEXT, type JobFormSource, useJobForm } from "@dailies/client/jobs/job-form";
import { JOB_LABELS } from "@dailies/client/jobs/labels";
import { SCREEN_TITLES } from "@dailies/client/screen-titles";

export function JobForm(source: JobFormSource) {
  const navigate = useNavigate();
  const { form, title, subtitle, submitLabel, saveDraft, canUnlist } = useJobForm(
    source,
    ({ id }, message) => {
      toast.success(message);
      return navigate({ to: "/jobs/$id", params: { id }, replace: true });
    },
  );
  const backLink = source.job ? (
    <BackLink to="/jobs/$id" params={{ id: source.job.id }}>
      {JOB_LABELS.job}
    </BackLink>
  ) : (
    <BackLink to="/home">{SCREEN_TITLES.jobs}</BackLink>
  );

  return (
    <div className="mx-auto max-w-5xl">
      <PageHeader title={title} eyebrow={backLink}>
        {subtitle}
      </PageHeader>
      <Form form={form}>
        <div className="grid grid-cols-1 gap-x-10 gap-y-5 lg:grid-cols-[minmax(0,1fr)_24rem]">
          <div className="flex flex-col gap-5">
            <form.Field name="title">
              {(field) => <TextField field={field} {...JOB_FIELD_TEXT.title} />}
            </form.Field>
            <form.Field name="department">
              {(departmentField) => (
                <form.Field name="grade">
                  {(gradeField) => (
                    <RoleFields departmentField={departmentField} gradeField={gradeField} />
                  )}
                </form.Field>
              )}
            </form.Field>
            <div className="grid gap-5 sm:grid-cols-2">
              <form.Field name="dayRatePence">
                {(field) => <DayRateField field={field} grade={form.values.grade} />}
              </form.Field>
              <form.Field name="places">
                {(field) => (
                  <TextField field={field} inputMode="numeric" {...JOB_FIELD_TEXT.places} />
                )}
              </form.Field>
              <form.Field name="postcode">
                {(field) => (
                  <TextField
                    field={field}
                    autoCapitalize="characters"
                    {...JOB_FIELD_TEXT.postcode}
                  />
                )}
              </form.Field>
              <form.Field name="callTime">
                {(field) => <TextField field={field} isOptional {...JOB_FIELD_TEXT.callTime} />}
              </form.Field>
            </div>
          </div>

          <div className="lg:row-span-2">
            <form.Field name="dates">
              {(field) => <DatesField field={field} label={COMMON_LABELS.dates} />}
            </form.Field>
          </div>

          <div className="flex flex-col gap-5">
            <form.Field name="description">
              {(field) => (
                <TextareaField field={field} isOptional {...JOB_FIELD_TEXT.description} />
              )}
            </form.Field>
            {canUnlist && (
              <form.Field name="isUnlisted">
                {(field) => <SwitchField field={field} {...JOB_FIELD_TEXT.isUnlisted} />}
              </form.Field>
            )}
            <form.Field name="poNumber">
              {(field) => <TextField field={field} isOptional {...JOB_FIELD_TEXT.poNumber} />}
            </form.Field>
          </div>
        </div>

        <FormFooter form={form}>
          {saveDraft && (
            <Button
              size="lg"
              disabled={form.isSubmitting}
              onClick={async ({ currentTarget }) => {
                await saveDraft();
                focusFirstInvalidControl(currentTarget.form);
              }}
            >
              {JOB_LABELS.saveDraft}
            </Button>
          )}
          <SubmitButton form={form} size="lg" className="sm:min-w-36">
            {submitLabel}
          </SubmitButton>
        </FormFooter>
      </Form>
      <UnsavedChangesGuard form={form} />
    </div>
  );
}
