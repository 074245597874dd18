import { View } from "react-native";
import { twJoin } from "tailwind-merge";

import { NegotiationNotices } from "@/components/negotiations/negotiation-notices";
import { MessageButton } from "@/components/threads/message-button";
import { Avatar } from "@/components/ui/avatar";
import { Card } from "@/components/ui/card";
import { PriceLines } from "@/components/ui/price-lines";
import { Text } from "@/components/ui/text";
import type { Pencil } from "@dailies/api/types.gen";
import { buildCostTable } from "@dailies/client/payments/price-lines";
import { isPencilActive } from "@dailies/client/pencils/actions";
import { formatPencilStatus } from "@dailies/client/pencils/labels";
import { listProductionCardLines } from "@dailies/client/pencils/production-card";
import { useCountdown, useToday } from "@dailies/client/time/hooks";

import { PencilActions } from "./pencil-actions";
import { PencilLink } from "./pencil-link";

function StatusRow({ pencil }: { pencil: Pencil }) {
  const { description } = useCountdown(pencil.expiresAt);
  return (
    <View className="flex-row items-center gap-3">
      <Text
        variant="eyebrow"
        className={twJoin(
          "flex-1",
          pencil.status === "held" && "text-primary",
          pencil.status === "booked" && "text-booked",
        )}
      >
        {formatPencilStatus(pencil)}
      </Text>
      {isPencilActive(pencil) && (
        <Text role="timer" variant="caption">
          {description}
        </Text>
      )}
    </View>
  );
}

export function ProductionPencilCard({ pencil }: { pencil: Pencil }) {
  const { userId, displayName, photoUrl } = pencil.crew;
  const lines = listProductionCardLines(pencil, useToday());
  const avatar = <Avatar id={userId} name={displayName} photoUrl={photoUrl} />;

  return (
    <Card>
      <StatusRow pencil={pencil} />
      <PencilLink pencil={pencil} leading={avatar} title={displayName} lines={lines} />
      {pencil.status === "held" && <PriceLines {...buildCostTable(pencil)} />}
      <NegotiationNotices pencil={pencil} />
      <PencilActions pencil={pencil} size="small">
        <MessageButton jobId={pencil.jobId} crewUserId={userId} size="small" className="grow" />
      </PencilActions>
    </Card>
  );
}
