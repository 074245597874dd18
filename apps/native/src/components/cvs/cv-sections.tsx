import { ExpandableText } from "@/components/ui/expandable-text";
import { Section } from "@/components/ui/section";
import type { CrewProfile } from "@dailies/api/types.gen";
import { CV_LABELS } from "@dailies/client/cvs/labels";

import { CreditList } from "./credit-list";

export function CvSections({ crew }: { crew: CrewProfile }) {
  return (
    <>
      {crew.bio ? (
        <Section title={CV_LABELS.about}>
          <ExpandableText text={crew.bio} />
        </Section>
      ) : null}
      <Section title={CV_LABELS.credits}>
        <CreditList credits={crew.credits} />
      </Section>
    </>
  );
}
