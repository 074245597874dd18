import IconCreditCard from "@tabler/icons-react-native/IconCreditCard";
import IconSend from "@tabler/icons-react-native/IconSend";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { Button } from "@/components/ui/button";
import { ConfirmButton } from "@/components/ui/confirm-button";
import { Segmented } from "@/components/ui/segmented";
import { Text } from "@/components/ui/text";
import { PENCIL_LABELS } from "@dailies/client/pencils/labels";
import { EXPIRY_OPTIONS } from "@dailies/client/pencils/offer-terms";
import type { Crewing } from "@dailies/client/shoots/crewing";
import { formatPayLabel } from "@dailies/client/shoots/grid-labels";

/** Returns the one next step, or null so that the screen draws no footer. */
export function renderShootFooter(shootId: string, { grid, offers, releases }: Crewing): ReactNode {
  if (releases.pencilIds.length > 0) {
    return (
      <ConfirmButton
        label={releases.label}
        variant="danger"
        confirmation={releases.confirmation}
        isPending={releases.send.isPending}
        onConfirm={() => releases.send.mutate()}
      />
    );
  }
  if (offers.drafts.length > 0) {
    return (
      <>
        <Segmented
          label={PENCIL_LABELS.expiry}
          options={EXPIRY_OPTIONS}
          value={offers.expiresInHours}
          onChange={offers.setExpiresInHours}
        />
        <Text variant="caption">{offers.expiryHint}</Text>
        <Button
          label={offers.sendLabel}
          icon={IconSend}
          isPending={offers.send.isPending}
          onPress={() => offers.send.mutate()}
        />
      </>
    );
  }
  if (grid.holdCount === 0) return null;
  return (
    <Button
      label={formatPayLabel(grid)}
      role="link"
      icon={IconCreditCard}
      onPress={() => router.navigate(`/shoots/${shootId}/pay`)}
    />
  );
}
