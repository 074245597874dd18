import { useSuspenseQuery } from "@tanstack/react-query";
import { createFileRoute } from "@tanstack/react-router";

import { SettingsSkeleton } from "@/components/accounts/settings-skeleton";
import { SetupForm } from "@/components/accounts/setup-form";
import { useFinishSetup } from "@/components/accounts/use-finish-setup";
import { ReceivedInvitations } from "@/components/colleagues/received-invitations";
import { CompanyDetails } from "@/components/companies/company-details";
import { CompanySections } from "@/components/companies/company-sections";
import type { Company } from "@dailies/api/types.gen";
import { canEditCompany } from "@dailies/client/accounts/permissions";
import { useAccount } from "@dailies/client/accounts/queries";
import { COLLEAGUE_LABELS } from "@dailies/client/colleagues/labels";
import { getOwnInvitationsQuery } from "@dailies/client/colleagues/queries";
import { useCompanyForm } from "@dailies/client/companies/company-form";
import { COMPANY_LABELS } from "@dailies/client/companies/labels";
import { getCompanyQuery } from "@dailies/client/companies/queries";
import { useClient } from "@dailies/client/context";

export const Route = createFileRoute("/_app/company")({
  staticData: { role: "production" },
  loader: ({ context: { client } }) => {
    void client.queryClient.prefetchQuery(getOwnInvitationsQuery(client));
    return client.queryClient.ensureQueryData(getCompanyQuery(client));
  },
  pendingComponent: SettingsSkeleton,
  component: CompanyPage,
});

function CompanyPage() {
  const { data: company } = useSuspenseQuery(getCompanyQuery(useClient()));
  const account = useAccount();
  const finishSetup = useFinishSetup(COLLEAGUE_LABELS.joinedMessage);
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
  const form = useCompanyForm(company, useFinishSetup(COMPANY_LABELS.savedMessage));
  return (
    <SetupForm form={form} text={COMPANY_LABELS}>
      <CompanySections form={form} />
    </SetupForm>
  );
}
