import { BioInput, CreditInput } from "@dailies/api/cvs";
import type { Credit } from "@dailies/api/types.gen";
import { LIMITS } from "@dailies/rules/limits";

import { useClient } from "../context";
import { parseIntegerText } from "../forms/text-values";
import { useApiForm } from "../forms/use-api-form";

export function useBioForm(bio: string, onSuccess: (message: string) => unknown) {
  const { http } = useClient();
  const form = useApiForm({
    defaultValues: { bio },
    schema: BioInput,
    send: (body) => http.PUT("/profile/bio", { body }),
    onSuccess: () => onSuccess("Bio saved"),
  });
  const hint = `${form.values.bio.length} of ${LIMITS.bioLength} characters. Contact details are hidden.`;
  return { form, hint };
}

/** Edits `credit`, or adds a new one if it is undefined. */
export function useCreditForm(credit: Credit | undefined, onSuccess: (message: string) => unknown) {
  const { http } = useClient();
  return useApiForm({
    defaultValues: {
      title: credit?.title ?? "",
      role: credit?.role ?? "",
      company: credit?.company ?? "",
      year: credit ? String(credit.year) : "",
    },
    schema: CreditInput,
    toInput: (values) => ({ ...values, year: parseIntegerText(values.year) }),
    async send(body) {
      if (credit) {
        await http.PUT("/profile/credits/{id}", { params: { path: { id: credit.id } }, body });
      } else await http.POST("/profile/credits", { body });
    },
    onSuccess: () => onSuccess("Credit saved"),
  });
}
