import IconPlus from "@tabler/icons-react-native/IconPlus";
import IconTrash from "@tabler/icons-react-native/IconTrash";
import { View } from "react-native";

import { SetupSection } from "@/components/accounts/setup-section";
import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { MoneyField, TextField } from "@/components/ui/text-field";
import { COMMON_LABELS } from "@dailies/client/common-labels";
import { PROFILE_LABELS, PROFILE_SECTIONS } from "@dailies/client/profiles/labels";
import { getKitEditor, type ProfileForm } from "@dailies/client/profiles/profile-form";

export function KitSection({ form }: { form: ProfileForm }) {
  const { rows, canAddRow, addRow } = getKitEditor(form);
  return (
    <SetupSection {...PROFILE_SECTIONS.kit}>
      {rows.map((row) => (
        <View key={row.nameField} className="flex-row items-start gap-2">
          <View className="flex-1">
            <form.Field name={row.nameField}>
              {(field) => <TextField field={field} label={row.nameLabel} />}
            </form.Field>
          </View>
          <View className="w-24">
            <form.Field name={row.hireField}>
              {(field) => (
                <MoneyField field={field} label={row.hireLabel} placeholder={COMMON_LABELS.none} />
              )}
            </form.Field>
          </View>
          <IconButton
            icon={IconTrash}
            label={row.removeLabel}
            className="-mx-1.5 mt-7"
            onPress={row.removeRow}
          />
        </View>
      ))}
      <Button
        variant="secondary"
        size="small"
        icon={IconPlus}
        label={PROFILE_LABELS.addKit}
        disabled={!canAddRow}
        onPress={addRow}
      />
    </SetupSection>
  );
}
