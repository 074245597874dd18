import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { twJoin } from "tailwind-merge";

import { MessageButton } from "@/components/threads/message-button";
import { Avatar } from "@/components/ui/avatar";
import { Card } from "@/components/ui/card";
import { CountdownRing } from "@/components/ui/countdown-ring";
import { PriceLines } from "@/components/ui/price-lines";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import type { Pencil } from "@dailies/api/types.gen";
import { buildCostTable } from "@dailies/client/payments/price-lines";
import { isPencilActive } from "@dailies/client/pencils/actions";
import {
  formatPencilStatus,
  listCrewCardLines,
  listProductionCardLines,
} from "@dailies/client/pencils/labels";
import { useCounterpart, useIsCrew } from "@dailies/client/pencils/parties";
import { useCountdown, useToday } from "@dailies/client/time/hooks";

import { PencilActions } from "./pencil-actions";

interface PencilLinkProps {
  pencilId: string;
  leading: ReactNode;
  title: string;
  lines: string[];
}

function PencilLink({ pencilId, leading, title, lines }: PencilLinkProps) {
  return (
    <Touchable
      role="link"
      className="flex-row items-center gap-3"
      onPress={() => router.navigate(`/pencils/${pencilId}`)}
    >
      {leading}
      <View className="flex-1">
        <Text variant="strong">{title}</Text>
        {lines.map((line) => (
          <Text key={line} variant="caption">
            {line}
          </Text>
        ))}
      </View>
    </Touchable>
  );
}

function TimeRemaining({ deadline }: { deadline: string }) {
  const { label } = useCountdown(deadline);
  return <Text role="timer" variant="caption">{`${label} left`}</Text>;
}

function CrewPencilCard({ pencil }: { pencil: Pencil }) {
  const counterpart = useCounterpart(pencil);
  const lines = listCrewCardLines(pencil, useToday());
  const leading = isPencilActive(pencil) ? (
    <CountdownRing start={pencil.createdAt} deadline={pencil.expiresAt} />
  ) : (
    <Avatar {...counterpart} />
  );
  return (
    <Card>
      <PencilLink pencilId={pencil.id} leading={leading} title={pencil.job.title} lines={lines} />
      {pencil.status === "offered" && (
        <PencilActions key={pencil.id} pencil={pencil} size="small" />
      )}
    </Card>
  );
}

function ProductionPencilCard({ pencil }: { pencil: Pencil }) {
  const counterpart = useCounterpart(pencil);
  const lines = listProductionCardLines(pencil, useToday());
  const isHeld = pencil.status === "held";
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <Text
          variant="overline"
          className={twJoin(
            "flex-1",
            isHeld && "text-primary",
            pencil.status === "booked" && "text-booked",
          )}
        >
          {formatPencilStatus(pencil)}
        </Text>
        {isPencilActive(pencil) && <TimeRemaining deadline={pencil.expiresAt} />}
      </View>
      <PencilLink
        pencilId={pencil.id}
        leading={<Avatar {...counterpart} />}
        title={counterpart.name}
        lines={lines}
      />
      {isHeld && <PriceLines {...buildCostTable(pencil)} />}
      <PencilActions key={pencil.id} pencil={pencil} size="small">
        <MessageButton
          jobId={pencil.jobId}
          crewUserId={pencil.crewUserId}
          size="small"
          className="grow"
        />
      </PencilActions>
    </Card>
  );
}

export function PencilCard({ pencil }: { pencil: Pencil }) {
  return useIsCrew() ? (
    <CrewPencilCard pencil={pencil} />
  ) : (
    <ProductionPencilCard pencil={pencil} />
  );
}
