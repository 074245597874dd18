import { View } from "react-native";

import { NegotiationNotices } from "@/components/negotiations/negotiation-notices";
import { ProposalSheet } from "@/components/negotiations/proposal-sheet";
import { Card } from "@/components/ui/card";
import { CountdownRing } from "@/components/ui/countdown-ring";
import { StatusTag } from "@/components/ui/status-tag";
import { Text } from "@/components/ui/text";
import type { Pencil } from "@dailies/api/types.gen";
import { isPencilActive } from "@dailies/client/pencils/actions";
import { formatPencilStatus, PENCIL_STATUS_TONES } from "@dailies/client/pencils/labels";
import { usePencilSummary } from "@dailies/client/pencils/summary";

export function PencilSummary({ pencil }: { pencil: Pencil }) {
  const { title, description } = usePencilSummary(pencil);
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <View className="flex-1 gap-2">
          <StatusTag tone={PENCIL_STATUS_TONES[pencil.status]} label={formatPencilStatus(pencil)} />
          <Text variant="heading" role="heading" className="text-xl">
            {title}
          </Text>
        </View>
        {isPencilActive(pencil) && (
          <CountdownRing start={pencil.createdAt} deadline={pencil.expiresAt} />
        )}
      </View>
      <Text variant="caption">{description}</Text>
      <NegotiationNotices pencil={pencil} />
      <ProposalSheet pencil={pencil} />
    </Card>
  );
}
