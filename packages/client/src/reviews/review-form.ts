import { ReviewInput } from "@dailies/api/reviews";
import { LIMITS } from "@dailies/rules/limits";
import { formatInteger } from "@dailies/rules/text";

import { useIsCrew } from "../accounts/queries";
import { useClient } from "../context";
import { useApiForm } from "../forms/use-api-form";

/** Indexed by star count. */
const STAR_HINTS = [
  "From 1 (poor) to 5 (excellent).",
  "Poor",
  "Fair",
  "Good",
  "Very good",
  "Excellent",
];

export function useReviewForm(bookingId: string, onSuccess: (message: string) => unknown) {
  const { http } = useClient();
  const authorText = useIsCrew() ? "your name" : "your company’s name";
  const form = useApiForm({
    defaultValues: { stars: 0, text: "" },
    schema: ReviewInput,
    toInput: (values) => ({ ...values, id: bookingId }),
    send: ({ id, ...body }) =>
      http.POST("/bookings/{id}/reviews", { params: { path: { id } }, body }),
    onSuccess: () => onSuccess("Review posted"),
  });
  return {
    form,
    starsHint: STAR_HINTS[form.values.stars],
    textHint: `${formatInteger(form.values.text.length)} of ${formatInteger(LIMITS.reviewLength)} characters.`,
    terms: `Your review is public at once, under ${authorText}, and can’t be changed. Contact details are hidden.`,
  };
}
