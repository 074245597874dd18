import IconPlus from "@tabler/icons-react-native/IconPlus";
import IconTrash from "@tabler/icons-react-native/IconTrash";
import { View } from "react-native";

import { RoleSearch } from "@/components/roles/role-search";
import { Card } from "@/components/ui/card";
import { Field } from "@/components/ui/field";
import { IconButton } from "@/components/ui/icon-button";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { MoneyField, TextField } from "@/components/ui/text-field";
import { getFieldError } from "@dailies/client/forms/field";
import { useMinimumRateHint } from "@dailies/client/rate-minimums/minimum-hint";
import { ROLE_LABELS } from "@dailies/client/roles/labels";
import { SHOOT_LABELS } from "@dailies/client/shoots/labels";
import { getRolesEditor, type RoleEditorRow } from "@dailies/client/shoots/roles-editor";
import { SHOOT_FIELD_TEXT, type ShootForm } from "@dailies/client/shoots/shoot-form";

function RoleRow({ form, row }: { form: ShootForm; row: RoleEditorRow }) {
  const minimumHint = useMinimumRateHint(row.grade);
  return (
    <Card className="gap-0 pt-1.5">
      <View className="flex-row items-center">
        <Text variant="strong" className="flex-1">
          {row.name}
        </Text>
        <IconButton
          label={row.removeLabel}
          icon={IconTrash}
          className="-mr-2.5"
          onPress={row.removeRow}
        />
      </View>
      <View className="flex-row gap-3">
        <View className="flex-1">
          <form.Field name={row.placesField}>
            {(field) => (
              <TextField
                field={field}
                label={SHOOT_FIELD_TEXT.places.label}
                aria-label={row.placesLabel}
                inputMode="numeric"
              />
            )}
          </form.Field>
        </View>
        <View className="flex-2">
          <form.Field name={row.rateField}>
            {(field) => (
              <MoneyField
                field={field}
                label={ROLE_LABELS.dayRate}
                aria-label={row.rateLabel}
                hint={minimumHint}
              />
            )}
          </form.Field>
        </View>
      </View>
    </Card>
  );
}

export function RolesEditor({ form }: { form: ShootForm }) {
  const { rows, budget, addRow } = getRolesEditor(form);
  return (
    <Section title={SHOOT_LABELS.roles}>
      {rows.map((row) => (
        <RoleRow key={row.rateField} form={form} row={row} />
      ))}
      <form.Field name="roles" mode="array">
        {(field) => (
          <Field error={getFieldError(field)} hint={rows.length > 0 ? budget : undefined}>
            <RoleSearch
              button={{ label: "Add a role", variant: "secondary", icon: IconPlus }}
              onChoose={addRow}
            />
          </Field>
        )}
      </form.Field>
    </Section>
  );
}
