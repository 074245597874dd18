import { useSuspenseQuery } from "@tanstack/react-query";
import { createFileRoute } from "@tanstack/react-router";

import { SetupForm, useFinishSetup } from "@/components/accounts/setup-form";
import { CompanySections } from "@/components/companies/company-sections";
import { useCompanyForm } from "@dailies/client/companies/company-form";
import { COMPANY_TEXT } from "@dailies/client/companies/labels";
import { getCompanyQuery } from "@dailies/client/companies/queries";
import { useClient } from "@dailies/client/context";

export const Route = createFileRoute("/_app/company")({
  staticData: { role: "production" },
  loader: ({ context: { client } }) => client.queryClient.ensureQueryData(getCompanyQuery(client)),
  component: CompanyPage,
});

function CompanyPage() {
  const { data: company } = useSuspenseQuery(getCompanyQuery(useClient()));
  const form = useCompanyForm(company, useFinishSetup(COMPANY_TEXT.savedMessage));
  return (
    <SetupForm form={form} text={COMPANY_TEXT}>
      <CompanySections form={form} />
    </SetupForm>
  );
}
