import { formatMoney, parsePounds } from "@dailies/rules/money";
import { DEPARTMENTS, getGradeName } from "@dailies/rules/roles";
import { formatCount } from "@dailies/rules/text";

import { parseIntegerText } from "../forms/text-values";
import { EMPTY_ROLE_VALUES } from "./role-form";
import type { ShootForm, ShootValues } from "./shoot-form";

/** Example: "12 roles · £14,400.00 in day rates, before kit, VAT and commission". */
function describeBudget({ roles, dates }: ShootValues): string {
  const dailyPence = roles.reduce(
    (sum, role) =>
      sum + (parsePounds(role.dayRatePence) ?? 0) * (parseIntegerText(role.places) || 0),
    0,
  );
  const roleCount = formatCount(roles.length, "role");
  if (dates.length === 0) return `${roleCount} · ${formatMoney(dailyPence)} a day`;
  return `${roleCount} · ${formatMoney(dailyPence * dates.length)} in day rates, before kit, VAT and commission`;
}

export function getRolesEditor(form: ShootForm) {
  return {
    rows: form.values.roles.map(({ grade }, index) => {
      const name = getGradeName(grade);
      return {
        grade,
        name,
        placesField: `roles[${index}].places` as const,
        placesLabel: `${name} places`,
        rateField: `roles[${index}].dayRatePence` as const,
        rateLabel: `${name} day rate`,
        removeLabel: `Remove ${name}`,
        removeRow: () => void form.removeFieldValue("roles", index),
      };
    }),
    budget: describeBudget(form.values),
    addRow(grade: string): void {
      const department = DEPARTMENTS.find(({ grades }) => grades.some(({ id }) => id === grade));
      if (department) {
        form.pushFieldValue("roles", { ...EMPTY_ROLE_VALUES, department: department.id, grade });
      }
    },
  };
}

export type RoleEditorRow = ReturnType<typeof getRolesEditor>["rows"][number];
