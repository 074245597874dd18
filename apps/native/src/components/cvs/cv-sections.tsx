import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import type { CrewProfile } from "@dailies/api/types.gen";
import { CV_LABELS } from "@dailies/client/cvs/labels";

import { CreditList } from "./credit-list";

export function CvSections({ crew }: { crew: CrewProfile }) {
  return (
    <>
      {crew.bio ? (
        <Section title={CV_LABELS.about}>
          <Text selectable>{crew.bio}</Text>
        </Section>
      ) : null}
      <Section title={CV_LABELS.credits}>
        <CreditList credits={crew.credits} />
      </Section>
    </>
  );
}
