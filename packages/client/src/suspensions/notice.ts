import { useQuery } from "@tanstack/react-query";

import { useAccount } from "../accounts/queries";
import { useClient } from "../context";
import { getOperatorQuery } from "../legal/queries";

export function useSuspensionNotice() {
  const { suspensionReason } = useAccount();
  const operator = useQuery(getOperatorQuery(useClient())).data;
  return {
    reason: suspensionReason && `Reason: ${suspensionReason}`,
    effects:
      "You cannot post, apply, pencil or message, and others cannot find you. Your paid bookings stand. You can still download your data or delete your account in Settings.",
    appeal: operator ? `If you think this is a mistake, write to ${operator.email}.` : null,
  };
}
