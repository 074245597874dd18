import { useQuery } from "@tanstack/react-query";

import { SetupForm, useFinishSetup } from "@/components/accounts/setup-form";
import { CompanySections } from "@/components/companies/company-sections";
import { QueryScreen } from "@/components/ui/query-boundary";
import type { Company } from "@dailies/api/types.gen";
import { useCompanyForm } from "@dailies/client/companies/company-form";
import { COMPANY_TEXT } from "@dailies/client/companies/labels";
import { getCompanyQuery } from "@dailies/client/companies/queries";
import { useClient } from "@dailies/client/context";

function CompanyEditor({ company }: { company: Company | null }) {
  const form = useCompanyForm(company, useFinishSetup(COMPANY_TEXT.savedMessage));
  return (
    <SetupForm form={form} text={COMPANY_TEXT}>
      <CompanySections form={form} />
    </SetupForm>
  );
}

export default function CompanyScreen() {
  const query = useQuery(getCompanyQuery(useClient()));
  return (
    <QueryScreen title={COMPANY_TEXT.title} query={query}>
      {(company) => <CompanyEditor company={company} />}
    </QueryScreen>
  );
}
