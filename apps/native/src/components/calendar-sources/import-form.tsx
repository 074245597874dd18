import { AlertText } from "@/components/ui/alert-text";
import { Card } from "@/components/ui/card";
import { Checkbox } from "@/components/ui/checkbox";
import { FormScreen } from "@/components/ui/form-screen";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { TextField } from "@/components/ui/text-field";
import { useGoBack } from "@/hooks/use-go-back";
import {
  type FilePreview,
  IMPORT_NAME_HINT,
  NO_BUSY_DAYS_TEXT,
  useImportForm,
} from "@dailies/client/calendar-sources/import-form";

export function ImportForm({ preview }: { preview: FilePreview }) {
  const { form, groups, warning, submitLabel } = useImportForm(preview, useGoBack());
  return (
    <FormScreen eyebrow="Calendar" title="Import a file" form={form} submitLabel={submitLabel}>
      <form.Field name="name">
        {(field) => <TextField field={field} label="Name" hint={IMPORT_NAME_HINT} />}
      </form.Field>
      <AlertText message={warning ?? undefined} />
      {groups.length === 0 && <Text variant="muted">{NO_BUSY_DAYS_TEXT}</Text>}
      {groups.map(({ title, checkboxes }) => (
        <Section key={title} title={title}>
          <Card className="gap-0 py-1">
            {checkboxes.map((checkbox) => (
              <Checkbox key={checkbox.label} {...checkbox} />
            ))}
          </Card>
        </Section>
      ))}
    </FormScreen>
  );
}
