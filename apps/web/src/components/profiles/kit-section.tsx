import { IconPlus, IconTrash } from "@tabler/icons-react";

import { Button } from "@/components/ui/button";
import { SettingsSection } from "@/components/ui/settings-section";
import { MoneyField, TextField } from "@/components/ui/text-field";
import { COMMON_LABELS } from "@dailies/client/common-labels";
import { PROFILE_LABELS, PROFILE_SECTIONS } from "@dailies/client/profiles/labels";
import { getKitEditor, type ProfileForm } from "@dailies/client/profiles/profile-form";

export function KitSection({ form }: { form: ProfileForm }) {
  const { rows, canAddRow, addRow } = getKitEditor(form);
  return (
    <SettingsSection {...PROFILE_SECTIONS.kit}>
      {rows.map((row) => (
        <div
          key={row.nameField}
          className="grid grid-cols-[1fr_auto] items-start gap-2 max-sm:border-b max-sm:pb-4 sm:grid-cols-[1fr_9rem_auto] sm:gap-3"
        >
          <form.Field name={row.nameField}>
            {(field) => (
              <TextField
                field={field}
                label={row.nameLabel}
                autoComplete="off"
                className="max-sm:col-span-2"
              />
            )}
          </form.Field>
          <form.Field name={row.hireField}>
            {(field) => (
              <MoneyField field={field} label={row.hireLabel} placeholder={COMMON_LABELS.none} />
            )}
          </form.Field>
          <Button
            variant="ghost"
            size="icon"
            icon={IconTrash}
            aria-label={row.removeLabel}
            className="mt-7.5"
            onClick={row.removeRow}
          />
        </div>
      ))}
      <Button icon={IconPlus} className="self-start" disabled={!canAddRow} onClick={addRow}>
        {PROFILE_LABELS.addKit}
      </Button>
    </SettingsSection>
  );
}
