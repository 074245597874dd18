import { IconEye } from "@tabler/icons-react";

import { ButtonLink } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import type { CrewProfile } from "@dailies/api/types.gen";
import { useAccount } from "@dailies/client/accounts/queries";
import { CV_LABELS } from "@dailies/client/cvs/labels";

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
      {CV_LABELS.previewNote}
    </Notice>
  );
}
