import { View } from "react-native";

import { AlertText } from "@/components/ui/alert-text";
import { Checkbox } from "@/components/ui/checkbox";
import { ListScreen } from "@/components/ui/list-screen";
import { Section } from "@/components/ui/section";
import { SubmitButton } from "@/components/ui/submit-button";
import { Text } from "@/components/ui/text";
import { TextField } from "@/components/ui/text-field";
import { useGoBack } from "@/hooks/use-go-back";
import { useUnsavedChangesGuard } from "@/hooks/use-unsaved-changes-guard";
import {
  type FilePreview,
  IMPORT_NAME_HINT,
  NO_BUSY_DAYS_TEXT,
  useImportForm,
} from "@dailies/client/calendar-sources/import-form";
import { IMPORT_TEXT } from "@dailies/client/calendar-sources/labels";
import { COMMON_LABELS } from "@dailies/client/common-labels";
import { toLoadedList } from "@dailies/client/paging";
import { SCREEN_TITLES } from "@dailies/client/screen-titles";

export function ImportForm({ preview }: { preview: FilePreview }) {
  const { form, groups, warning, submitLabel } = useImportForm(preview, useGoBack());
  useUnsavedChangesGuard(form.hasUnsavedChanges);
  const rows = groups.flatMap(({ title, checkboxes }) =>
    checkboxes.map((checkbox, index) => ({ checkbox, title, isFirst: index === 0 })),
  );

  return (
    <ListScreen
      eyebrow={SCREEN_TITLES.calendar}
      title={IMPORT_TEXT.title}
      list={toLoadedList(rows)}
      getKey={({ title, checkbox }) => `${title} ${checkbox.label}`}
      hasRowGap={false}
      renderItem={({ checkbox, title, isFirst }) => (
        <>
          {isFirst && (
            <View className="pt-3 pb-1">
              <Section title={title} />
            </View>
          )}
          <Checkbox {...checkbox} />
        </>
      )}
      empty={<Text variant="muted">{NO_BUSY_DAYS_TEXT}</Text>}
      footer={<SubmitButton form={form} label={submitLabel} />}
    >
      <form.Field name="name">
        {(field) => <TextField field={field} label={COMMON_LABELS.name} hint={IMPORT_NAME_HINT} />}
      </form.Field>
      <AlertText message={warning ?? undefined} />
    </ListScreen>
  );
}
