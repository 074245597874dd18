import { SelectField } from "@/components/ui/select";
import { ROLE_LABELS } from "@dailies/client/roles/labels";
import {
  DEPARTMENT_OPTIONS,
  linkRoleFields,
  type RoleFormFields,
} from "@dailies/client/roles/role-fields";

import { RoleSearch } from "./role-search";

export function RoleFields(fields: RoleFormFields) {
  const { departmentField, gradeField, gradeOptions, gradeHint } = linkRoleFields(fields);
  return (
    <>
      <SelectField
        field={departmentField}
        label={ROLE_LABELS.department}
        options={DEPARTMENT_OPTIONS}
      />
      <SelectField
        field={gradeField}
        label={ROLE_LABELS.grade}
        options={gradeOptions}
        hint={gradeHint}
        disabled={departmentField.state.value === ""}
      />
      <RoleSearch onChoose={gradeField.handleChange} />
    </>
  );
}
