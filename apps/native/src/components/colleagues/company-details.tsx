import { SetupTopBar } from "@/components/accounts/setup-top-bar";
import { DetailList } from "@/components/ui/detail-list";
import { Screen } from "@/components/ui/screen";
import type { Company } from "@dailies/api/types.gen";
import { COLLEAGUES_TEXT, listCompanyDetails } from "@dailies/client/colleagues/labels";
import { COMPANY_TEXT } from "@dailies/client/companies/labels";

export function CompanyDetails({ company }: { company: Company }) {
  return (
    <Screen
      title={COMPANY_TEXT.title}
      subtitle={COLLEAGUES_TEXT.ownerOnlyNote}
      topBar={<SetupTopBar />}
    >
      <DetailList details={listCompanyDetails(company)} />
    </Screen>
  );
}
