import { CompanyInput } from "@dailies/api/companies";
import { PhoneField } from "@dailies/api/fields";
import type { Company } from "@dailies/api/types.gen";

import { useAccount } from "../accounts/queries";
import { useClient } from "../context";
import { useApiForm } from "../forms/use-api-form";

const CompanyFormInput = CompanyInput.extend({ phone: PhoneField });

export type CompanyForm = ReturnType<typeof useCompanyForm>;

export function useCompanyForm(company: Company | null, onSuccess: () => unknown) {
  const { http } = useClient();
  const account = useAccount();
  return useApiForm({
    defaultValues: {
      name: company?.name ?? "",
      phone: account.phone ?? "",
      billingAddress: company?.billingAddress ?? "",
      vatNumber: company?.vatNumber ?? "",
    },
    schema: CompanyFormInput,
    async send({ phone, ...body }) {
      await http.PUT("/company", { body });
      await http.PATCH("/me", { body: { phone } });
    },
    onSuccess,
  });
}
