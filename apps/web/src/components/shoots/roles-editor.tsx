import { IconTrash } from "@tabler/icons-react";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ComboboxField } from "@/components/ui/combobox";
import { MoneyField, TextField } from "@/components/ui/text-field";
import { cn } from "@/lib/cn";
import { useMinimumRateHint } from "@dailies/client/rate-minimums/minimum-hint";
import { ROLE_LABELS } from "@dailies/client/roles/labels";
import { listGradeOptions } from "@dailies/client/roles/role-fields";
import { SHOOT_LABELS } from "@dailies/client/shoots/labels";
import { ADD_ROLE_TEXT } from "@dailies/client/shoots/role-form";
import { getRolesEditor, type RoleEditorRow } from "@dailies/client/shoots/roles-editor";
import { SHOOT_FIELD_TEXT, type ShootForm } from "@dailies/client/shoots/shoot-form";

const COLUMN_CLASSES =
  "grid grid-cols-[4.5rem_1fr_2.75rem] items-start gap-x-3 border-b px-4.5 py-2 sm:grid-cols-[1fr_5rem_16rem_2.75rem]";

function RoleRow({ form, row }: { form: ShootForm; row: RoleEditorRow }) {
  const minimumHint = useMinimumRateHint(row.grade);
  return (
    <div className={COLUMN_CLASSES}>
      <div className="self-center max-sm:col-span-3 max-sm:mb-1.5">
        <p className="font-semibold">{row.name}</p>
        {minimumHint && <p className="text-muted text-xs">{minimumHint}</p>}
      </div>
      <form.Field name={row.placesField}>
        {(field) => (
          <TextField
            field={field}
            isLabelHidden
            label={row.placesLabel}
            adornment="×"
            inputMode="numeric"
          />
        )}
      </form.Field>
      <form.Field name={row.rateField}>
        {(field) => (
          <MoneyField
            field={field}
            isLabelHidden
            label={row.rateLabel}
            placeholder={ROLE_LABELS.dayRate}
          />
        )}
      </form.Field>
      <Button
        variant="ghost"
        size="icon"
        icon={IconTrash}
        aria-label={row.removeLabel}
        className="mt-0.5 justify-self-end"
        onClick={row.removeRow}
      />
    </div>
  );
}

export function RolesEditor({ form }: { form: ShootForm }) {
  const editor = getRolesEditor(form);
  return (
    <fieldset className="min-w-0 lg:col-span-2">
      <legend className="font-display mb-2 text-2xl">{SHOOT_LABELS.roles}</legend>
      <Card className="p-0">
        {editor.rows.length > 0 && (
          <div
            aria-hidden
            className={cn(COLUMN_CLASSES, "eyebrow text-muted py-2.5 max-sm:hidden")}
          >
            <span>{ROLE_LABELS.role}</span>
            <span>{SHOOT_FIELD_TEXT.places.label}</span>
            <span>{ROLE_LABELS.dayRate}</span>
          </div>
        )}
        {editor.rows.map((row) => (
          <RoleRow key={row.rateField} form={form} row={row} />
        ))}
        <div className="flex flex-wrap items-center justify-between gap-x-6 gap-y-2 px-4.5 py-3">
          <form.Field name="roles" mode="array">
            {({ name, state }) => (
              <ComboboxField
                field={{
                  name,
                  state: { value: "", meta: state.meta },
                  handleChange: (grade) => editor.addRow(grade),
                }}
                isLabelHidden
                label={ADD_ROLE_TEXT.title}
                placeholder="Add a role: gaffer, focus puller…"
                options={listGradeOptions("")}
                className="w-full sm:w-96"
              />
            )}
          </form.Field>
          {editor.rows.length > 0 && <p className="text-muted text-[0.8125rem]">{editor.budget}</p>}
        </div>
      </Card>
    </fieldset>
  );
}
