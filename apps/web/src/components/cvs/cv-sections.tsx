import { CardSection } from "@/components/ui/card-section";
import type { CrewProfile } from "@dailies/api/types.gen";
import { CV_LABELS } from "@dailies/client/cvs/labels";

import { CreditList } from "./credit-list";

export function CvSections({ crew }: { crew: CrewProfile }) {
  return (
    <>
      {crew.bio && (
        <CardSection title={CV_LABELS.about}>
          <p className="text-[0.9375rem] leading-relaxed whitespace-pre-line">{crew.bio}</p>
        </CardSection>
      )}
      <CardSection title={CV_LABELS.credits}>
        <CreditList credits={crew.credits} />
      </CardSection>
    </>
  );
}
