import roleTable from "./roles.json" with { type: "json" };

export interface Grade {
  id: string;
  name: string;
  aliases: string[];
}

export interface Department {
  id: string;
  name: string;
  /** Ordered by seniority, descending. */
  grades: Grade[];
}

export const DEPARTMENTS: readonly Department[] = roleTable;

const departmentsById = new Map(DEPARTMENTS.map((department) => [department.id, department]));
const gradesById = new Map(
  DEPARTMENTS.flatMap((department) => department.grades).map((grade) => [grade.id, grade]),
);

export const DEPARTMENT_IDS = [...departmentsById.keys()];
export const GRADE_IDS = [...gradesById.keys()];

export function listGrades(departmentId: string): Grade[] {
  return departmentsById.get(departmentId)?.grades ?? [];
}

export function isGradeInDepartment(role: { department: string; grade: string }): boolean {
  return listGrades(role.department).some((grade) => grade.id === role.grade);
}

export function getDepartmentName(departmentId: string): string {
  return departmentsById.get(departmentId)?.name ?? departmentId;
}

export function getGradeName(gradeId: string): string {
  return gradesById.get(gradeId)?.name ?? gradeId;
}

/** Returns each grade whose name or alias contains `query`, ignoring case. */
export function searchRoles(query: string): { department: Department; grade: Grade }[] {
  const substring = query.trim().toLowerCase();
  return DEPARTMENTS.flatMap((department) =>
    department.grades
      .filter(({ name, aliases }) =>
        [name, ...aliases].some((label) => label.toLowerCase().includes(substring)),
      )
      .map((grade) => ({ department, grade })),
  );
}
