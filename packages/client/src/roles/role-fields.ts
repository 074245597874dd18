import { DEPARTMENTS } from "@dailies/rules/roles";

import type { FormField } from "../forms/field";

export interface RoleFormFields {
  departmentField: FormField<string>;
  gradeField: FormField<string>;
}

export const DEPARTMENT_OPTIONS = DEPARTMENTS.map(({ id, name }) => ({ value: id, label: name }));

const GRADE_OPTIONS = DEPARTMENTS.flatMap((department) =>
  department.grades.map((grade) => ({
    value: grade.id,
    label: grade.name,
    keywords: grade.aliases,
    department,
  })),
);

const GRADE_OPTIONS_WITH_DEPARTMENT = GRADE_OPTIONS.map((option) => ({
  ...option,
  description: option.department.name,
}));

/** Lists the grades of `departmentId`, or of every department when it is empty. */
export function listGradeOptions(departmentId: string) {
  if (departmentId !== "") {
    return GRADE_OPTIONS.filter((option) => option.department.id === departmentId);
  }
  return GRADE_OPTIONS_WITH_DEPARTMENT;
}

function findGradeOption(gradeId: string) {
  return GRADE_OPTIONS.find((option) => option.value === gradeId);
}

function getGradeHint(gradeId: string): string | undefined {
  const aliases = findGradeOption(gradeId)?.keywords ?? [];
  return aliases.length > 0 ? `Also called ${aliases.join(", ")}.` : undefined;
}

/** Wraps both fields so that a new department clears the grade, and a grade sets its department. */
export function linkRoleFields({ departmentField, gradeField }: RoleFormFields) {
  function changeDepartment(departmentId: string): void {
    if (departmentId === departmentField.state.value) return;
    departmentField.handleChange(departmentId);
    gradeField.handleChange("");
  }

  function changeGrade(gradeId: string): void {
    const option = findGradeOption(gradeId);
    if (option) departmentField.handleChange(option.department.id);
    gradeField.handleChange(gradeId);
  }

  return {
    departmentField: { ...departmentField, handleChange: changeDepartment },
    gradeField: { ...gradeField, handleChange: changeGrade },
    gradeOptions: listGradeOptions(departmentField.state.value),
    gradeHint: getGradeHint(gradeField.state.value),
  };
}
