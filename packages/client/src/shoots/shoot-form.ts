import { RoleInput, ShootDetailsInput, ShootInput } from "@dailies/api/shoots";
import type { Shoot } from "@dailies/api/types.gen";
import type { IsoDate } from "@dailies/rules/dates";
import { formatMoney, parsePounds } from "@dailies/rules/money";
import { DEPARTMENTS, getGradeName } from "@dailies/rules/roles";
import { formatCount } from "@dailies/rules/text";

import { useClient } from "../context";
import { formatMoneyText, parseIntegerText, parseMoneyText } from "../forms/text-values";
import { useApiForm } from "../forms/use-api-form";
import { readData } from "../http/read-data";
import { JOB_FIELD_TEXT } from "../jobs/job-form";
import { normaliseTimeText } from "../jobs/job-values";

export const SHOOT_FIELD_TEXT = {
  ...JOB_FIELD_TEXT,
  name: { label: "Shoot name", placeholder: "Spring car commercial" },
};

export const ADD_ROLE_TEXT = {
  title: "Add a role",
  description: "It becomes a job on the shoot’s dates.",
};

interface RoleValues {
  department: string;
  grade: string;
  places: string;
  dayRatePence: string;
  templateJobId?: string;
}

interface ShootValues {
  name: string;
  dates: IsoDate[];
  postcode: string;
  callTime: string;
  poNumber: string;
  description: string;
  isUnlisted: boolean;
  roles: RoleValues[];
}

const EMPTY_ROLE_VALUES: RoleValues = { department: "", grade: "", places: "1", dayRatePence: "" };

function toShootValues(shoot?: Shoot): ShootValues {
  return {
    name: shoot?.name ?? "",
    dates: [],
    postcode: shoot?.postcode ?? "",
    callTime: shoot?.callTime ?? "",
    poNumber: shoot?.poNumber ?? "",
    description: shoot?.description ?? "",
    isUnlisted: shoot?.roles.some((role) => role.isUnlisted) ?? false,
    roles: (shoot?.roles ?? []).map((role) => ({
      department: role.department,
      grade: role.grade,
      places: String(role.places),
      dayRatePence: formatMoneyText(role.dayRatePence),
      templateJobId: role.id,
    })),
  };
}

function toRoleInput(values: RoleValues) {
  return {
    ...values,
    places: parseIntegerText(values.places),
    dayRatePence: parseMoneyText(values.dayRatePence),
  };
}

function toShootInput(values: ShootValues) {
  return {
    ...values,
    callTime: normaliseTimeText(values.callTime.trim()) || null,
    roles: values.roles.map(toRoleInput),
  };
}

/** A copy of `template` takes everything except its dates and PO number. */
export function useNewShootForm(template: Shoot | undefined, onSuccess: (shoot: Shoot) => unknown) {
  const { http } = useClient();
  const defaultValues: ShootValues = { ...toShootValues(template), poNumber: "" };
  const form = useApiForm({
    defaultValues,
    schema: ShootInput,
    toInput: toShootInput,
    send: (body) => readData(http.POST("/shoots", { body })),
    onSuccess,
  });
  const subtitle = template
    ? `Starting from ${template.name}. The same people are offered first.`
    : "Enter the details once. Each role is published as its own job.";
  return { form, subtitle };
}

export function useEditShootForm(shoot: Shoot, onSuccess: () => unknown) {
  const { http } = useClient();
  const form = useApiForm({
    defaultValues: toShootValues(shoot),
    schema: ShootDetailsInput,
    toInput: toShootInput,
    send: (body) => http.PUT("/shoots/{id}", { params: { path: { id: shoot.id } }, body }),
    onSuccess,
  });
  return { form, subtitle: "Changes reach every role, except where you edited its job by hand." };
}

export type ShootForm = ReturnType<typeof useNewShootForm>["form"];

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
      if (department)
        form.pushFieldValue("roles", { ...EMPTY_ROLE_VALUES, department: department.id, grade });
    },
  };
}

export type RoleEditorRow = ReturnType<typeof getRolesEditor>["rows"][number];

export function useAddRoleForm(shootId: string, onSuccess: () => unknown) {
  const { http } = useClient();
  return useApiForm({
    defaultValues: EMPTY_ROLE_VALUES,
    schema: RoleInput,
    toInput: toRoleInput,
    send: (body) => http.POST("/shoots/{id}/roles", { params: { path: { id: shootId } }, body }),
    onSuccess,
  });
}
