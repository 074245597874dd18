import { PhoneField } from "@dailies/api/fields";
import { ProfileInput } from "@dailies/api/profiles";
import type { Account, Profile } from "@dailies/api/types.gen";
import { LIMITS } from "@dailies/rules/limits";

import { useAccount } from "../accounts/queries";
import { useClient } from "../context";
import { formatMoneyText, parseIntegerText, parseMoneyText } from "../forms/text-values";
import { useApiForm } from "../forms/use-api-form";

const DEFAULT_TRAVEL_RADIUS_MILES = 40;

const ProfileFormInput = ProfileInput.safeExtend({ phone: PhoneField });

export type ProfileForm = ReturnType<typeof useProfileForm>;

function toProfileValues(profile: Profile | null, account: Account) {
  return {
    displayName: profile?.displayName ?? "",
    phone: account.phone ?? "",
    department: profile?.department ?? "",
    grade: profile?.grade ?? "",
    dayRatePence: formatMoneyText(profile?.dayRatePence),
    showreelUrl: profile?.showreelUrl ?? "",
    homePostcode: profile?.homePostcode ?? "",
    travelRadiusMiles: String(profile?.travelRadiusMiles ?? DEFAULT_TRAVEL_RADIUS_MILES),
    kit: (profile?.kit ?? []).map((item) => ({
      name: item.name,
      dailyHirePence: formatMoneyText(item.dailyHirePence),
    })),
    tradingName: profile?.tradingName ?? "",
    tradingAddress: profile?.tradingAddress ?? "",
    vatNumber: profile?.vatNumber ?? "",
  };
}

/** Drops only the blank rows at the end, so that an issue's index still matches its row. */
export function toKitInput(rows: { name: string; dailyHirePence: string }[]) {
  const lastIndex = rows
    .map((row) => `${row.name}${row.dailyHirePence}`.trim() !== "")
    .lastIndexOf(true);
  return rows
    .slice(0, lastIndex + 1)
    .map((row) => ({ name: row.name, dailyHirePence: parseMoneyText(row.dailyHirePence) }));
}

export function useProfileForm(profile: Profile | null, onSuccess: () => unknown) {
  const { http } = useClient();
  return useApiForm({
    defaultValues: toProfileValues(profile, useAccount()),
    schema: ProfileFormInput,
    toInput: (values) => ({
      ...values,
      dayRatePence: parseMoneyText(values.dayRatePence),
      travelRadiusMiles: parseIntegerText(values.travelRadiusMiles),
      kit: toKitInput(values.kit),
      tradingName: values.tradingName.trim() || null,
    }),
    async send({ phone, ...body }) {
      // The profile goes first, so that a refusal leaves the phone number unchanged too.
      await http.PUT("/profile", { body });
      await http.PATCH("/me", { body: { phone } });
    },
    onSuccess,
  });
}

/** Returns the field names, labels and actions of the form's kit list. */
export function getKitEditor(form: ProfileForm) {
  return {
    rows: form.values.kit.map((_item, index) => ({
      nameField: `kit[${index}].name` as const,
      hireField: `kit[${index}].dailyHirePence` as const,
      nameLabel: `Item ${index + 1}`,
      hireLabel: `Daily hire ${index + 1}`,
      removeLabel: `Remove item ${index + 1}`,
      removeRow: () => form.removeFieldValue("kit", index),
    })),
    canAddRow: form.values.kit.length < LIMITS.kitItemCount,
    addRow: () => form.pushFieldValue("kit", { name: "", dailyHirePence: "" }),
  };
}
