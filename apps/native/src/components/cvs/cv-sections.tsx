import IconEye from "@tabler/icons-react-native/IconEye";

import { Note } from "@/components/ui/note";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import type { CrewProfile } from "@dailies/api/types.gen";
import { useAccount } from "@dailies/client/accounts/queries";
import { PREVIEW_TEXT } from "@dailies/client/cvs/labels";

import { CreditList } from "./credit-list";

/** Renders only on the signed-in crew member's own profile. */
export function PreviewNotice({ crew }: { crew: CrewProfile }) {
  if (useAccount().id !== crew.userId) return null;
  return <Note icon={IconEye}>{PREVIEW_TEXT}</Note>;
}

export function CvSections({ crew }: { crew: CrewProfile }) {
  return (
    <>
      {crew.bio ? (
        <Section title="About">
          <Text selectable>{crew.bio}</Text>
        </Section>
      ) : null}
      <Section title="Credits">
        <CreditList credits={crew.credits} />
      </Section>
    </>
  );
}
