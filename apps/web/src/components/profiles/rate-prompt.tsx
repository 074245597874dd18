import { IconCurrencyPound } from "@tabler/icons-react";

import { ButtonLink } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import type { Profile } from "@dailies/api/types.gen";
import { getRatePrompt, PROFILE_LABELS } from "@dailies/client/profiles/labels";

/** Renders only when the day rate of `profile` is below the current minimum. */
export function RatePrompt({ profile }: { profile: Profile }) {
  const prompt = getRatePrompt(profile);
  if (prompt === null) return null;
  return (
    <Notice
      tone="primary"
      icon={IconCurrencyPound}
      action={
        <ButtonLink to="/profile/edit" size="sm">
          {PROFILE_LABELS.updateRate}
        </ButtonLink>
      }
    >
      {prompt}
    </Notice>
  );
}
