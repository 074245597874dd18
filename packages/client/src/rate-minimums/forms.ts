import type { ChosenFile } from "@dailies/api/files";
import { RateCardFormInput, RateMinimumInput } from "@dailies/api/rate-minimums";
import type { RateCardPreview, RateMinimum } from "@dailies/api/types.gen";

import { useClient } from "../context";
import { useUpload } from "../files/use-upload";
import { formatMoneyText, parseMoneyText } from "../forms/text-values";
import { useApiForm } from "../forms/use-api-form";
import { readData } from "../http/read-data";
import { useToday } from "../time/hooks";

const EMPTY_CARD_VALUES: { file: ChosenFile | null; effectiveFrom: string } = {
  file: null,
  effectiveFrom: "",
};

/** Edits `minimum`, or adds one if it is null. */
export function useRateMinimumForm(
  minimum: RateMinimum | null,
  onSuccess: (message: string) => unknown,
) {
  const { http } = useClient();
  const today = useToday();
  return useApiForm({
    defaultValues: {
      department: minimum?.department ?? "",
      grade: minimum?.grade ?? "",
      minDayRatePence: formatMoneyText(minimum?.minDayRatePence),
      effectiveFrom: minimum?.effectiveFrom ?? today,
    },
    schema: RateMinimumInput,
    toInput: (values) => ({ ...values, minDayRatePence: parseMoneyText(values.minDayRatePence) }),
    send: (body) => http.PUT("/staff/rate-minimums", { body }),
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
