import { RoleInput } from "@dailies/api/shoots";

import { useClient } from "../context";
import { parseIntegerText, parseMoneyText } from "../forms/text-values";
import { useApiForm } from "../forms/use-api-form";

export const ADD_ROLE_TEXT = {
  title: "Add a role",
  description: "It becomes a job on the shoot’s dates.",
};

export interface RoleValues {
  department: string;
  grade: string;
  places: string;
  dayRatePence: string;
  templateJobId?: string;
}

export const EMPTY_ROLE_VALUES: RoleValues = {
  department: "",
  grade: "",
  places: "1",
  dayRatePence: "",
};

export function toRoleInput(values: RoleValues) {
  return {
    ...values,
    places: parseIntegerText(values.places),
    dayRatePence: parseMoneyText(values.dayRatePence),
  };
}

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
