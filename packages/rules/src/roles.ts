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

function listGrades(departmentId: string): Grade[] {
  return departmentsById.get(departmentId)?.grades ?? [];
}

export function listGradeIds(departmentId: string): string[] {
  return listGrades(departmentId).map((grade) => grade.id);
}

export function isGradeInDepartment(role: { department: string; grade: string }): boolean {
  return listGradeIds(role.department).includes(role.grade);
}

export function getDepartmentName(departmentId: string): string {
  return departmentsById.get(departmentId)?.name ?? departmentId;
}

export function getGradeName(gradeId: string): string {
  return gradesById.get(gradeId)?.name ?? gradeId;
}

/** Lower-cases `text` and puts one space before each word, so that `includes` matches at word starts. */
function normaliseWords(text: string): string {
  return ` ${text
    .trim()
    .toLowerCase()
    .replace(/[\s-]+/g, " ")}`;
}

/** Returns each grade whose name, alias or department contains `query` at the start of a word. */
export function searchRoles(query: string): { department: Department; grade: Grade }[] {
  const substring = normaliseWords(query);
  return DEPARTMENTS.flatMap((department) =>
    department.grades
      .filter(({ name, aliases }) =>
        [name, ...aliases, department.name].some((label) =>
          normaliseWords(label).includes(substring),
        ),
      )
      .map((grade) => ({ department, grade })),
  );
}
