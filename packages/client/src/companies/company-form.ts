import { AccountInput } from "@dailies/api/accounts";
import { CompanyInput } from "@dailies/api/companies";
import { PhoneField } from "@dailies/api/fields";
import type { Company } from "@dailies/api/types.gen";

import { useAccount } from "../accounts/queries";
import { useClient } from "../context";
import { useApiForm } from "../forms/use-api-form";

const CompanyFormInput = CompanyInput.extend({
  contactName: AccountInput.shape.name,
  phone: PhoneField,
});

export type CompanyForm = ReturnType<typeof useCompanyForm>;

export function useCompanyForm(company: Company | null, onSuccess: () => unknown) {
  const { http } = useClient();
  const account = useAccount();
  return useApiForm({
    defaultValues: {
      name: company?.name ?? "",
      billingAddress: company?.billingAddress ?? "",
      vatNumber: company?.vatNumber ?? "",
      contactName: account.name ?? "",
      phone: account.phone ?? "",
    },
    schema: CompanyFormInput,
    toInput: (values) => ({ ...values, contactName: values.contactName.trim() || null }),
    async send({ contactName, phone, ...body }) {
      await http.PUT("/company", { body });
      await http.PATCH("/me", { body: { name: contactName, phone } });
    },
    onSuccess,
  });
}
