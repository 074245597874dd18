import { IconBuildingBank } from "@tabler/icons-react";

import { ButtonLink } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { PAYOUT_LABELS } from "@dailies/client/payouts/labels";
import { useNeedsPayoutSetup } from "@dailies/client/payouts/queries";

/** Renders only for a crew member whose payouts are not ready. */
export function PayoutPrompt() {
  if (!useNeedsPayoutSetup()) return null;
  return (
    <Notice
      tone="primary"
      icon={IconBuildingBank}
      action={
        <ButtonLink to="/payouts" variant="primary" size="sm">
          {PAYOUT_LABELS.setUp}
        </ButtonLink>
      }
    >
      {PAYOUT_LABELS.prompt}
    </Notice>
  );
}
