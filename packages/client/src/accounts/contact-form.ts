import { AccountInput } from "@dailies/api/accounts";

import { useClient } from "../context";
import { useApiForm } from "../forms/use-api-form";
import { useAccount } from "./queries";

export function useContactForm(onSuccess: (message: string) => unknown) {
  const { http } = useClient();
  const account = useAccount();
  // Crew edit their name on their profile.
  const hasNameField = account.role !== "crew";
  const form = useApiForm({
    defaultValues: { name: account.name ?? "", phone: account.phone ?? "" },
    schema: AccountInput,
    toInput: ({ name, phone }) => (hasNameField ? { name: name.trim() || null, phone } : { phone }),
    send: (body) => http.PATCH("/me", { body }),
    onSuccess: () => onSuccess("Contact details saved"),
  });
  return { form, hasNameField };
}
