import { IconEye } from "@tabler/icons-react";

import { ButtonLink } from "@/components/ui/button";
import { CardSection } from "@/components/ui/card-section";
import { Notice } from "@/components/ui/notice";
import type { CrewProfile } from "@dailies/api/types.gen";
import { useAccount } from "@dailies/client/accounts/queries";
import { PREVIEW_TEXT } from "@dailies/client/cvs/labels";

import { CreditList } from "./credit-list";

/** Renders only on the signed-in crew member's own profile. */
export function PreviewNotice({ crew }: { crew: CrewProfile }) {
  if (useAccount().id !== crew.userId) return null;
  return (
    <Notice
      tone="primary"
      icon={IconEye}
      className="mb-6"
      action={
        <ButtonLink to="/profile/cv" size="sm">
          Edit CV
        </ButtonLink>
      }
    >
      {PREVIEW_TEXT}
    </Notice>
  );
}

export function CvSections({ crew }: { crew: CrewProfile }) {
  return (
    <>
      {crew.bio && (
        <CardSection title="About">
          <p className="text-[0.9375rem] leading-relaxed whitespace-pre-line">{crew.bio}</p>
        </CardSection>
      )}
      <CardSection title="Credits">
        <CreditList credits={crew.credits} />
      </CardSection>
    </>
  );
}
