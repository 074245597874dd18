import { ConfirmButton } from "@/components/ui/confirm-button";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { useDevice } from "@/device/device";
import { ACCOUNT_LABELS, SIGN_OUT_OTHERS_CONFIRMATION } from "@dailies/client/accounts/labels";
import { useSignOutOthers } from "@dailies/client/accounts/mutations";
import { useIsOnline } from "@dailies/client/http/use-is-online";

import { SignOutButton } from "./sign-out-button";

export function SessionSection() {
  const isOnline = useIsOnline();
  const signOutOthers = useSignOutOthers(useDevice().toasts.showSuccess);
  return (
    <Section title={ACCOUNT_LABELS.devicesTitle}>
      <SignOutButton variant="secondary" />
      <ConfirmButton
        label={ACCOUNT_LABELS.signOutOthers}
        variant="secondary"
        disabled={!isOnline}
        isPending={signOutOthers.isPending}
        confirmation={SIGN_OUT_OTHERS_CONFIRMATION}
        onConfirm={signOutOthers.mutate}
      />
      <Text variant="caption">{ACCOUNT_LABELS.signOutOthersNote}</Text>
    </Section>
  );
}
