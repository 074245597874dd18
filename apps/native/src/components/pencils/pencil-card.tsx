import { router } from "expo-router";
import { View } from "react-native";
import { twJoin } from "tailwind-merge";

import { NegotiationNotices } from "@/components/negotiations/negotiation-notices";
import { MessageButton } from "@/components/threads/message-button";
import { Avatar } from "@/components/ui/avatar";
import { Card } from "@/components/ui/card";
import { CountdownRing } from "@/components/ui/countdown-ring";
import { PriceLines } from "@/components/ui/price-lines";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import type { Pencil } from "@dailies/api/types.gen";
import { isPencilActive } from "@dailies/client/pencils/actions";
import { usePencilCard } from "@dailies/client/pencils/card";
import { formatPencilStatus } from "@dailies/client/pencils/labels";
import { useCountdown } from "@dailies/client/time/hooks";

import { PencilActions } from "./pencil-actions";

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

export function PencilCard({ pencil }: { pencil: Pencil }) {
  const card = usePencilCard(pencil);
  return (
    <Card>
      {card.hasStatusRow && <StatusRow pencil={pencil} />}
      <Touchable
        role="link"
        className="flex-row items-center gap-3"
        onPress={() => router.navigate(`/pencils/${pencil.id}`)}
      >
        {card.hasCountdownRing ? (
          <CountdownRing start={pencil.createdAt} deadline={pencil.expiresAt} />
        ) : (
          <Avatar {...card.counterpart} />
        )}
        <View className="flex-1">
          <Text variant="strong">{card.title}</Text>
          {card.lines.map((line) => (
            <Text key={line} variant="caption">
              {line}
            </Text>
          ))}
        </View>
      </Touchable>
      {card.costTable && <PriceLines {...card.costTable} />}
      <NegotiationNotices pencil={pencil} />
      {card.hasActions && (
        <PencilActions key={pencil.id} pencil={pencil} size="small">
          {card.hasMessageButton && (
            <MessageButton
              jobId={pencil.jobId}
              crewUserId={pencil.crewUserId}
              size="small"
              className="grow"
            />
          )}
        </PencilActions>
      )}
    </Card>
  );
}
