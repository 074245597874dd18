import { expect, test } from "vitest";

import {
  DEPARTMENTS,
  getDepartmentName,
  getGradeName,
  GRADE_IDS,
  isGradeInDepartment,
  searchRoles,
} from "../src/roles";

const GRADES = DEPARTMENTS.flatMap((department) => department.grades);

test("grade ids are unique across departments", () => {
  expect(GRADES.map((grade) => grade.id)).toEqual(GRADE_IDS);
});

test.each([
  ["camera", true],
  ["sound", false],
  ["unknown", false],
])("membership of 1st AC in %s is %s", (department, expected) => {
  expect(isGradeInDepartment({ department, grade: "1st-ac" })).toBe(expected);
});

test("every name and alias finds its grade, ignoring case and padding", () => {
  for (const grade of GRADES) {
    for (const label of [grade.name, ...grade.aliases]) {
      expect(searchRoles(` ${label.toUpperCase()} `).map((role) => role.grade)).toContain(grade);
    }
  }
});

test.each([
  ["camera", "Camera"],
  ["unknown", "unknown"],
])("the department %s is named %s", (id, expected) => {
  expect(getDepartmentName(id)).toBe(expected);
});

test.each([
  ["drone-pilot", "Drone Pilot"],
  ["unknown", "unknown"],
])("the grade %s is named %s", (id, expected) => {
  expect(getGradeName(id)).toBe(expected);
});
