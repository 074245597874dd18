import { createFileRoute } from "@tanstack/react-router";

import { DiaryForm, DiaryPage } from "@/components/diary/diary-page";
import { DatesField } from "@/components/ui/dates-field";
import { TextField } from "@/components/ui/text-field";
import {
  OUTSIDE_PENCIL_DESCRIPTION,
  OUTSIDE_PENCIL_NOTE_HINT,
  useOutsidePencilForm,
} from "@dailies/client/outside-pencils/outside-pencil-form";

export const Route = createFileRoute("/_app/diary/outside-pencil")({
  staticData: { role: "crew" },
  component: OutsidePencilPage,
});

function OutsidePencilPage() {
  const navigate = Route.useNavigate();
  const form = useOutsidePencilForm(({ dates }) =>
    navigate({ to: "/calendar", search: { date: dates[0] } }),
  );
  return (
    <DiaryPage title="Outside pencil" description={OUTSIDE_PENCIL_DESCRIPTION}>
      <DiaryForm form={form} submitLabel="Save outside pencil">
        <form.Field name="note">
          {(field) => (
            <TextField field={field} label="Private note" hint={OUTSIDE_PENCIL_NOTE_HINT} />
          )}
        </form.Field>
        <form.Field name="dates">
          {(field) => <DatesField field={field} label="Dates" />}
        </form.Field>
      </DiaryForm>
    </DiaryPage>
  );
}
