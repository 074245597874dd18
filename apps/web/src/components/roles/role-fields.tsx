import { ComboboxField } from "@/components/ui/combobox";
import { SelectField } from "@/components/ui/select";
import { ROLE_LABELS } from "@dailies/client/roles/labels";
import {
  DEPARTMENT_OPTIONS,
  linkRoleFields,
  type RoleFormFields,
} from "@dailies/client/roles/role-fields";

export function RoleFields(fields: RoleFormFields) {
  const { departmentField, gradeField, gradeOptions, gradeHint } = linkRoleFields(fields);
  return (
    <div className="grid gap-5 sm:grid-cols-2">
      <SelectField
        field={departmentField}
        label={ROLE_LABELS.department}
        options={DEPARTMENT_OPTIONS}
      />
      <ComboboxField
        field={gradeField}
        label={ROLE_LABELS.grade}
        placeholder="Choose or type…"
        options={gradeOptions}
        hint={gradeHint}
      />
    </div>
  );
}
