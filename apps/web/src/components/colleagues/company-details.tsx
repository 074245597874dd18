import { ButtonLink } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { DetailList } from "@/components/ui/detail-list";
import { PageHeader } from "@/components/ui/page-header";
import type { Company } from "@dailies/api/types.gen";
import { COLLEAGUES_TEXT, listCompanyDetails } from "@dailies/client/colleagues/labels";
import { COMPANY_TEXT } from "@dailies/client/companies/labels";

export function CompanyDetails({ company }: { company: Company }) {
  return (
    <div className="mx-auto max-w-2xl">
      <PageHeader
        title={COMPANY_TEXT.title}
        actions={<ButtonLink to="/colleagues">View colleagues</ButtonLink>}
      >
        {COLLEAGUES_TEXT.ownerOnlyNote}
      </PageHeader>
      <Card>
        <DetailList details={listCompanyDetails(company)} />
      </Card>
    </div>
  );
}
