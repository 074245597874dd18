import { SetupTopBar } from "@/components/accounts/setup-top-bar";
import { DetailList } from "@/components/ui/detail-list";
import { Screen } from "@/components/ui/screen";
import type { Company } from "@dailies/api/types.gen";
import { COLLEAGUE_LABELS } from "@dailies/client/colleagues/labels";
import { COMPANY_LABELS, listCompanyDetails } from "@dailies/client/companies/labels";

export function CompanyDetails({ company }: { company: Company }) {
  return (
    <Screen
      title={COMPANY_LABELS.title}
      subtitle={COLLEAGUE_LABELS.ownerOnlyNote}
      topBar={<SetupTopBar />}
    >
      <DetailList details={listCompanyDetails(company)} />
    </Screen>
  );
}
