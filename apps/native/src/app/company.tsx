import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { SetupForm } from "@/components/accounts/setup-form";
import { useFinishSetup } from "@/components/accounts/use-finish-setup";
import { ReceivedInvitations } from "@/components/colleagues/received-invitations";
import { CompanyDetails } from "@/components/companies/company-details";
import { CompanySections } from "@/components/companies/company-sections";
import { QueryScreen } from "@/components/ui/query-boundary";
import { FormSkeleton } from "@/components/ui/skeleton";
import type { Company } from "@dailies/api/types.gen";
import { canEditCompany } from "@dailies/client/accounts/permissions";
import { useAccount } from "@dailies/client/accounts/queries";
import { COLLEAGUE_LABELS } from "@dailies/client/colleagues/labels";
import { useCompanyForm } from "@dailies/client/companies/company-form";
import { COMPANY_LABELS } from "@dailies/client/companies/labels";
import { getCompanyQuery } from "@dailies/client/companies/queries";
import { useClient } from "@dailies/client/context";

function CompanyEditor({ company, children }: { company: Company | null; children: ReactNode }) {
  const form = useCompanyForm(company, useFinishSetup(COMPANY_LABELS.savedMessage));
  return (
    <SetupForm form={form} text={COMPANY_LABELS}>
      {children}
      <CompanySections form={form} />
    </SetupForm>
  );
}

export default function CompanyScreen() {
  const query = useQuery(getCompanyQuery(useClient()));
  const account = useAccount();
  const finishSetup = useFinishSetup(COLLEAGUE_LABELS.joinedMessage);
  return (
    <QueryScreen title={COMPANY_LABELS.title} query={query} skeleton={<FormSkeleton />}>
      {(company) =>
        company && !canEditCompany(account, company) ? (
          <CompanyDetails company={company} />
        ) : (
          <CompanyEditor company={company}>
            {!company && <ReceivedInvitations onJoined={finishSetup} />}
          </CompanyEditor>
        )
      }
    </QueryScreen>
  );
}
