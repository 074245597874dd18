import { ShootDetailsInput, ShootInput } from "@dailies/api/shoots";
import type { Shoot } from "@dailies/api/types.gen";
import type { IsoDate } from "@dailies/rules/dates";

import { useClient } from "../context";
import { formatMoneyText, normaliseTimeText } from "../forms/text-values";
import { useApiForm } from "../forms/use-api-form";
import { readData } from "../http/read-data";
import { JOB_FIELD_TEXT } from "../jobs/job-form";
import { type RoleValues, toRoleInput } from "./role-form";

export const SHOOT_FIELD_TEXT = {
  ...JOB_FIELD_TEXT,
  name: { label: "Shoot name", placeholder: "Spring car commercial" },
};

export interface ShootValues {
  name: string;
  dates: IsoDate[];
  postcode: string;
  callTime: string;
  poNumber: string;
  description: string;
  isUnlisted: boolean;
  roles: RoleValues[];
}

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

function toShootInput(values: ShootValues) {
  return {
    ...values,
    callTime: normaliseTimeText(values.callTime) || null,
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
