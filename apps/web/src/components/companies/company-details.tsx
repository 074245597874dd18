import { ButtonLink } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { DetailList } from "@/components/ui/detail-list";
import { PageHeader } from "@/components/ui/page-header";
import type { Company } from "@dailies/api/types.gen";
import { COLLEAGUE_LABELS } from "@dailies/client/colleagues/labels";
import { COMPANY_LABELS, listCompanyDetails } from "@dailies/client/companies/labels";

export function CompanyDetails({ company }: { company: Company }) {
  return (
    <div className="mx-auto max-w-2xl">
      <PageHeader
        title={COMPANY_LABELS.title}
        actions={<ButtonLink to="/colleagues">View colleagues</ButtonLink>}
      >
        {COLLEAGUE_LABELS.ownerOnlyNote}
      </PageHeader>
      <Card>
        <DetailList details={listCompanyDetails(company)} />
      </Card>
    </div>
  );
}
