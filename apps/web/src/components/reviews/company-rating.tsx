import { Avatar } from "@/components/ui/avatar";
import { ButtonLink } from "@/components/ui/button";
import { CardSection } from "@/components/ui/card-section";
import { Rating } from "@/components/ui/rating";
import type { CompanySummary } from "@dailies/api/types.gen";
import { REVIEW_LABELS } from "@dailies/client/reviews/labels";

export function CompanyReviewsLink({ company }: { company: CompanySummary }) {
  if (company.ratingCount === 0) return null;
  return (
    <ButtonLink to="/companies/$id/reviews" params={{ id: company.id }} size="sm">
      {REVIEW_LABELS.read}
    </ButtonLink>
  );
}

export function CompanyRating({ company }: { company: CompanySummary }) {
  if (company.isDeleted) return null;
  return (
    <CardSection title={REVIEW_LABELS.company}>
      <div className="flex flex-wrap items-center gap-3">
        <div className="flex min-w-0 grow items-center gap-3">
          <Avatar id={company.id} name={company.name} />
          <div className="min-w-0">
            <p className="text-[0.9375rem] font-semibold">{company.name}</p>
            <Rating average={company.ratingAvg} count={company.ratingCount} />
          </div>
        </div>
        <CompanyReviewsLink company={company} />
      </div>
    </CardSection>
  );
}
