export const ROLE_LABELS = {
  dayRate: "Day rate",
  department: "Department",
  grade: "Grade",
  role: "Role",
};
