import { useQuery } from "@tanstack/react-query";

import type { ChosenFile } from "@dailies/api/files";
import { RateCardFormInput, RateMinimumInput } from "@dailies/api/rate-minimums";
import type { RateCardPreview, RateMinimum } from "@dailies/api/types.gen";

import { useClient } from "../context";
import { useUpload } from "../files/use-upload";
import { formatMoneyText, parseMoneyText } from "../forms/text-values";
import { useApiForm } from "../forms/use-api-form";
import { readData } from "../http/read-data";
import { useToday } from "../time/hooks";
import { getRateScheduleQuery } from "./queries";
import { isSuperseded } from "./schedule";

const EMPTY_CARD_VALUES: { file: ChosenFile | null; effectiveFrom: string } = {
  file: null,
  effectiveFrom: "",
};

/** Edits `minimum`, or adds one if it is null. */
export function useRateMinimumForm(
  minimum: RateMinimum | null,
  onSuccess: (message: string) => unknown,
) {
  const client = useClient();
  const today = useToday();
  const schedule = useQuery(getRateScheduleQuery(client)).data?.items ?? [];
  return useApiForm({
    defaultValues: {
      department: minimum?.department ?? "",
      grade: minimum?.grade ?? "",
      minDayRatePence: formatMoneyText(minimum?.minDayRatePence),
      effectiveFrom: minimum?.effectiveFrom ?? today,
    },
    schema: RateMinimumInput.refine((input) => !isSuperseded(input, schedule, today), {
      path: ["effectiveFrom"],
      error: "A later minimum is already in force. Edit or remove it instead.",
    }),
    toInput: (values) => ({ ...values, minDayRatePence: parseMoneyText(values.minDayRatePence) }),
    send: (body) => client.http.PUT("/staff/rate-minimums", { body }),
    onSuccess: () => onSuccess("Minimum saved"),
  });
}

export function useRateCardForm(onSuccess: (preview: RateCardPreview) => void) {
  const { http } = useClient();
  const upload = useUpload();
  return useApiForm({
    defaultValues: EMPTY_CARD_VALUES,
    schema: RateCardFormInput,
    send: (body) =>
      readData(http.POST("/staff/rate-minimums/preview", { body, ...upload.createOptions() })),
    onSuccess,
  });
}
