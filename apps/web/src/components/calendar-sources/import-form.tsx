import { useNavigate } from "@tanstack/react-router";

import { DiaryForm } from "@/components/diary/diary-page";
import { Checkbox } from "@/components/ui/checkbox";
import { DetailSection } from "@/components/ui/detail-layout";
import { Notice } from "@/components/ui/notice";
import { TextField } from "@/components/ui/text-field";
import {
  type FilePreview,
  IMPORT_NAME_HINT,
  NO_BUSY_DAYS_TEXT,
  useImportForm,
} from "@dailies/client/calendar-sources/import-form";
import { COMMON_LABELS } from "@dailies/client/common-labels";

export function ImportForm({ preview }: { preview: FilePreview }) {
  const navigate = useNavigate();
  const { form, groups, warning, submitLabel } = useImportForm(preview, () =>
    navigate({ to: "/diary/calendars" }),
  );
  return (
    <DiaryForm form={form} submitLabel={submitLabel}>
      <form.Field name="name">
        {(field) => <TextField field={field} label={COMMON_LABELS.name} hint={IMPORT_NAME_HINT} />}
      </form.Field>
      {warning && <Notice tone="danger">{warning}</Notice>}
      {groups.length === 0 && <Notice>{NO_BUSY_DAYS_TEXT}</Notice>}
      {groups.map(({ title, checkboxes }) => (
        <DetailSection key={title} title={title}>
          <div className="relative grid max-h-96 gap-x-4 overflow-y-auto px-1 sm:grid-cols-2">
            {checkboxes.map(({ label, value, onChange }) => (
              <Checkbox key={label} label={label} checked={value} onCheckedChange={onChange} />
            ))}
          </div>
        </DetailSection>
      ))}
    </DiaryForm>
  );
}
