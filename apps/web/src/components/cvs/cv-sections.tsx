import { CardSection } from "@/components/ui/card-section";
import { ExpandableText } from "@/components/ui/expandable-text";
import type { CrewProfile } from "@dailies/api/types.gen";
import { CV_LABELS } from "@dailies/client/cvs/labels";

import { CreditList } from "./credit-list";

export function CvSections({ crew }: { crew: CrewProfile }) {
  return (
    <>
      {crew.bio && (
        <CardSection title={CV_LABELS.about}>
          <ExpandableText text={crew.bio} className="text-[0.9375rem] leading-relaxed" />
        </CardSection>
      )}
      <CardSection title={CV_LABELS.credits}>
        <CreditList credits={crew.credits} />
      </CardSection>
    </>
  );
}
