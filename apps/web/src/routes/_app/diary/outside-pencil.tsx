import { useQuery } from "@tanstack/react-query";
import { createFileRoute } from "@tanstack/react-router";
import { toast } from "sonner";

import { DiaryForm, DiaryPage } from "@/components/diary/diary-page";
import { DatesField } from "@/components/ui/dates-field";
import { TextField } from "@/components/ui/text-field";
import { getRollingCalendarQuery } from "@dailies/client/calendar/queries";
import { COMMON_LABELS } from "@dailies/client/common-labels";
import { useClient } from "@dailies/client/context";
import { DIARY_LABELS } from "@dailies/client/diary/labels";
import {
  OUTSIDE_PENCIL_LABELS,
  useOutsidePencilForm,
} from "@dailies/client/outside-pencils/outside-pencil-form";
import { parseDateSearch } from "@dailies/client/url-params";

export const Route = createFileRoute("/_app/diary/outside-pencil")({
  staticData: { role: "crew" },
  validateSearch: parseDateSearch,
  component: OutsidePencilPage,
});

function OutsidePencilPage() {
  const navigate = Route.useNavigate();
  const { date } = Route.useSearch();
  const { data: calendar } = useQuery(getRollingCalendarQuery(useClient()));
  const form = useOutsidePencilForm(date, ({ dates }) => {
    toast.success(OUTSIDE_PENCIL_LABELS.saved);
    return navigate({ to: "/calendar", search: { date: dates[0] } });
  });
  return (
    <DiaryPage title={OUTSIDE_PENCIL_LABELS.title} description={OUTSIDE_PENCIL_LABELS.description}>
      <DiaryForm form={form} submitLabel={OUTSIDE_PENCIL_LABELS.submit}>
        <form.Field name="note">
          {(field) => (
            <TextField
              field={field}
              label={DIARY_LABELS.privateNote}
              hint={OUTSIDE_PENCIL_LABELS.noteHint}
            />
          )}
        </form.Field>
        <form.Field name="dates">
          {(field) => <DatesField field={field} label={COMMON_LABELS.dates} calendar={calendar} />}
        </form.Field>
      </DiaryForm>
    </DiaryPage>
  );
}
