import { type Department, DEPARTMENTS, type Grade } from "@dailies/rules/roles";

import { quoteCell, RowError } from "./row-error";

interface Role {
  department: Department;
  grade: Grade;
}

/** Drops case, spacing, punctuation and footnote marks: "First A.C.*" gives "1stac". */
function toNameKey(name: string): string {
  return name
    .toLowerCase()
    .replace(/\bfirst\b/, "1st")
    .replace(/\bsecond\b/, "2nd")
    .replace(/\bthird\b/, "3rd")
    .replace(/\basst\b/, "assistant")
    .replaceAll("&", "and")
    .replace(/\[\d\]|[^a-z0-9]/g, "");
}

const departmentsByKey = new Map(
  DEPARTMENTS.map((department) => [toNameKey(department.name), department]),
);
const rolesByKey = new Map(
  DEPARTMENTS.flatMap((department) =>
    department.grades.map((grade) => ({ department, grade })),
  ).flatMap((role) =>
    [role.grade.name, ...role.grade.aliases].map((name) => [toNameKey(name), role] as const),
  ),
);

export function findDepartment(text: string): Department | undefined {
  return departmentsByKey.get(toNameKey(text).replace(/(department|dept)$/, ""));
}

/** Also accepts several names for one role, as in "Focus Puller (1st AC)". */
export function findRole(text: string): Role | undefined {
  const keys = text.split(/[()/]/).map(toNameKey).filter(Boolean);
  const [firstRole, ...otherRoles] = keys.map((key) => rolesByKey.get(key));
  const sharedRole = otherRoles.every((role) => role === firstRole) ? firstRole : undefined;
  return rolesByKey.get(toNameKey(text)) ?? sharedRole;
}

/** Also finds a name that leaves its department implied, such as "Trainee" in Camera. */
function findRoleInDepartment(text: string, department: Department): Role | undefined {
  return [text, `${department.name} ${text}`, `${text} ${department.name}`]
    .map(findRole)
    .find((role) => role?.department === department);
}

/**
 * `departmentText` is the row's own cell, and is binding. `section` is the last section row, which
 * is only a hint because cards often leave later sections unlabelled.
 */
export function parseRole(
  text: string,
  departmentText: string,
  section: Department | undefined,
): Role {
  if (text === "") throw new RowError("This row has no role.");
  const statedDepartment = findDepartment(departmentText);
  const department = statedDepartment ?? section;
  const departmentRole = department && findRoleInDepartment(text, department);
  if (statedDepartment && departmentRole) return departmentRole;

  const role = findRole(text) ?? departmentRole;
  if (!role) throw new RowError(`${quoteCell(text)} is not a role that Dailies knows.`);
  if (statedDepartment) {
    throw new RowError(
      `${role.grade.name} is in ${role.department.name}, not ${statedDepartment.name}.`,
    );
  }
  if (departmentRole && departmentRole !== role) {
    throw new RowError(
      `${quoteCell(text)} could be ${role.grade.name} or ${departmentRole.grade.name}. Add a department column.`,
    );
  }
  return role;
}
