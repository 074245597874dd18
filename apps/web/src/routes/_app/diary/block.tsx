import { createFileRoute } from "@tanstack/react-router";
import { toast } from "sonner";

import { WeekdaysField } from "@/components/day-blocks/weekdays-field";
import { DiaryForm, DiaryPage } from "@/components/diary/diary-page";
import { NarrowPageSkeleton } from "@/components/shell/narrow-page-skeleton";
import { Checkbox } from "@/components/ui/checkbox";
import { DatesField } from "@/components/ui/dates-field";
import { Notice } from "@/components/ui/notice";
import { RadioField } from "@/components/ui/radio-group";
import { SelectField } from "@/components/ui/select";
import { FormSkeleton } from "@/components/ui/skeleton";
import { TextField } from "@/components/ui/text-field";
import { getRollingCalendarQuery } from "@dailies/client/calendar/queries";
import { COMMON_LABELS } from "@dailies/client/common-labels";
import {
  BLOCK_KIND_OPTIONS,
  BLOCK_LABELS,
  useBlockForm,
} from "@dailies/client/day-blocks/block-form";
import { DIARY_LABELS } from "@dailies/client/diary/labels";
import { parseDateSearch } from "@dailies/client/url-params";

export const Route = createFileRoute("/_app/diary/block")({
  staticData: { role: "crew" },
  validateSearch: parseDateSearch,
  // The form needs the calendar to name the pencils that a block would decline.
  loader: ({ context: { client } }) =>
    client.queryClient.ensureQueryData(getRollingCalendarQuery(client)),
  pendingComponent: () => (
    <NarrowPageSkeleton>
      <FormSkeleton fieldCount={3} />
    </NarrowPageSkeleton>
  ),
  component: BlockPage,
});

function BlockPage() {
  const navigate = Route.useNavigate();
  const { date } = Route.useSearch();
  const { form, calendar, fromOptions, toOptions, pencilHolders, declineConsent } = useBlockForm(
    date,
    ({ dates }) => {
      toast.success(BLOCK_LABELS.saved);
      return navigate({ to: "/calendar", search: { date: dates[0] } });
    },
  );
  return (
    <DiaryPage title={DIARY_LABELS.blockDays} description={BLOCK_LABELS.description}>
      <DiaryForm form={form} submitLabel={BLOCK_LABELS.submit}>
        <form.Field name="kind">
          {(field) => (
            <RadioField field={field} label={BLOCK_LABELS.kind} options={BLOCK_KIND_OPTIONS} />
          )}
        </form.Field>
        {form.values.kind === "dates" && (
          <form.Field name="dates">
            {(field) => (
              <DatesField field={field} label={COMMON_LABELS.dates} calendar={calendar} />
            )}
          </form.Field>
        )}
        {form.values.kind === "weekly" && (
          <>
            <form.Field name="weekdays">{(field) => <WeekdaysField field={field} />}</form.Field>
            <div className="grid gap-5 sm:grid-cols-2">
              <form.Field name="from">
                {(field) => (
                  <SelectField field={field} label={BLOCK_LABELS.from} options={fromOptions} />
                )}
              </form.Field>
              <form.Field name="to">
                {(field) => (
                  <SelectField field={field} label={BLOCK_LABELS.to} options={toOptions} />
                )}
              </form.Field>
            </div>
          </>
        )}
        <form.Field name="note">
          {(field) => <TextField field={field} label={DIARY_LABELS.privateNote} isOptional />}
        </form.Field>
        {declineConsent && (
          <div className="space-y-3">
            <Notice tone="primary">
              <p>{BLOCK_LABELS.declineReason}</p>
              <ul className="mt-2 list-disc space-y-1 pl-4">
                {pencilHolders.map((holder, index) => (
                  <li key={index}>{holder}</li>
                ))}
              </ul>
            </Notice>
            <Checkbox
              label={declineConsent.label}
              checked={declineConsent.value}
              onCheckedChange={declineConsent.onChange}
            />
          </div>
        )}
      </DiaryForm>
    </DiaryPage>
  );
}
