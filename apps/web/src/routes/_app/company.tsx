import { useSuspenseQuery } from "@tanstack/react-query";
import { createFileRoute } from "@tanstack/react-router";

import { SetupForm, useFinishSetup } from "@/components/accounts/setup-form";
import { CompanyDetails } from "@/components/colleagues/company-details";
import { ReceivedInvitations } from "@/components/colleagues/received-invitations";
import { CompanySections } from "@/components/companies/company-sections";
import type { Company } from "@dailies/api/types.gen";
import { canEditCompany } from "@dailies/client/accounts/permissions";
import { useAccount } from "@dailies/client/accounts/queries";
import { COLLEAGUES_TEXT } from "@dailies/client/colleagues/labels";
import { getOwnInvitationsQuery } from "@dailies/client/colleagues/queries";
import { useCompanyForm } from "@dailies/client/companies/company-form";
import { COMPANY_TEXT } from "@dailies/client/companies/labels";
import { getCompanyQuery } from "@dailies/client/companies/queries";
import { useClient } from "@dailies/client/context";

export const Route = createFileRoute("/_app/company")({
  staticData: { role: "production" },
  loader: ({ context: { client } }) => {
    void client.queryClient.prefetchQuery(getOwnInvitationsQuery(client));
    return client.queryClient.ensureQueryData(getCompanyQuery(client));
  },
  component: CompanyPage,
});

function CompanyPage() {
  const { data: company } = useSuspenseQuery(getCompanyQuery(useClient()));
  const account = useAccount();
  const finishSetup = useFinishSetup(COLLEAGUES_TEXT.joinedMessage);
  if (company && !canEditCompany(account, company)) return <CompanyDetails company={company} />;
  return (
    <>
      <div className="mx-auto max-w-4xl">
        {!company && <ReceivedInvitations onJoined={finishSetup} />}
      </div>
      <CompanyEditor company={company} />
    </>
  );
}

function CompanyEditor({ company }: { company: Company | null }) {
  const form = useCompanyForm(company, useFinishSetup(COMPANY_TEXT.savedMessage));
  return (
    <SetupForm form={form} text={COMPANY_TEXT}>
      <CompanySections form={form} />
    </SetupForm>
  );
}
