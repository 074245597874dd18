import { CounterOfferInput, RenewalInput } from "@dailies/api/negotiations";
import type { Pencil } from "@dailies/api/types.gen";

import { useClient } from "../context";
import { formatMoneyText, parseMoneyText } from "../forms/text-values";
import { useApiForm } from "../forms/use-api-form";
import type { OfferDay } from "../pencils/offer-terms";
import { useNow } from "../time/hooks";
import { formatRenewedExpiry } from "./proposals";

export interface ProposalFormProps {
  pencil: Pencil;
  onSuccess: () => void;
}

export function useCounterForm({ pencil, onSuccess }: ProposalFormProps) {
  const { http } = useClient();
  const form = useApiForm({
    defaultValues: { dates: pencil.dates, dayRatePence: formatMoneyText(pencil.dayRatePence) },
    schema: CounterOfferInput,
    toInput: ({ dates, dayRatePence }) => ({
      id: pencil.id,
      dates,
      dayRatePence: parseMoneyText(dayRatePence),
    }),
    send: ({ id, ...body }) =>
      http.POST("/pencils/{id}/counter", { params: { path: { id } }, body }),
    onSuccess,
  });
  const days = pencil.dates.map((date): OfferDay => {
    const isSelected = form.values.dates.includes(date);
    return {
      date,
      state: isSelected ? "free" : "unavailable",
      label: isSelected ? "Can do" : "Can’t do",
      pencilCount: 0,
      isBlocked: false,
    };
  });
  return {
    form,
    days,
    submitLabel: "Send suggestion",
    datesHint: `Untick the days you can’t do. ${pencil.company.name} can then offer again.`,
  };
}

export function useRenewalForm({ pencil, onSuccess }: ProposalFormProps) {
  const { http } = useClient();
  const defaultValues: RenewalInput = { id: pencil.id, hours: 24 };
  const form = useApiForm({
    defaultValues,
    schema: RenewalInput,
    send: ({ id, ...body }) =>
      http.POST("/pencils/{id}/renewal", { params: { path: { id } }, body }),
    onSuccess,
  });
  const expiry = formatRenewedExpiry(pencil, form.values.hours, useNow());
  return {
    form,
    label: "Extend by",
    submitLabel: "Send request",
    hint: expiry
      ? `If ${pencil.crew.displayName} agrees, the pencil keeps its place until ${expiry}.`
      : undefined,
  };
}
