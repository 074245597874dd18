import IconBuildingBank from "@tabler/icons-react-native/IconBuildingBank";

import { Icon } from "@/components/ui/icon";
import { LinkRow } from "@/components/ui/link-row";
import { PAYOUT_LABELS } from "@dailies/client/payouts/labels";
import { useNeedsPayoutSetup } from "@dailies/client/payouts/queries";

/** Renders only for a crew member whose payouts are not ready. */
export function PayoutPrompt() {
  if (!useNeedsPayoutSetup()) return null;
  return (
    <LinkRow
      href="/payouts"
      leading={<Icon icon={IconBuildingBank} color="primary" size={22} />}
      title={PAYOUT_LABELS.setUp}
      subtitle={PAYOUT_LABELS.prompt}
    />
  );
}
