import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { ConfirmationLabel } from "@/components/diary/confirmation-label";
import { Avatar } from "@/components/ui/avatar";
import { Card } from "@/components/ui/card";
import { Rating } from "@/components/ui/rating";
import { StatusTag } from "@/components/ui/status-tag";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import type { CrewCard } from "@dailies/api/types.gen";
import { describeCrew } from "@dailies/client/crew/labels";
import { PENCIL_LABELS } from "@dailies/client/pencils/labels";
import { formatRate } from "@dailies/rules/money";

import { AvailabilitySummary } from "./availability-summary";
import { VerifiedBadges } from "./verified-badges";

interface CrewRowProps {
  crew: CrewCard;
  jobId?: string;
  /** True when the crew member has an open pencil on the job. */
  isPencilled?: boolean;
  /** Rendered beside the days, or below them when it does not fit. */
  action?: ReactNode;
  children?: ReactNode;
}

export function CrewRow({ crew, jobId, isPencilled, action, children }: CrewRowProps) {
  const { userId, displayName } = crew;
  return (
    <Card>
      <Touchable
        role="link"
        className="flex-row gap-3"
        onPress={() => router.navigate({ pathname: "/crew/[userId]", params: { userId, jobId } })}
      >
        <Avatar id={userId} name={displayName} photoUrl={crew.photoUrl} />
        <View className="flex-1">
          <View className="flex-row gap-3">
            <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
              <Text variant="strong" className="shrink">
                {displayName}
              </Text>
              <Rating average={crew.ratingAvg} count={crew.ratingCount} />
              {isPencilled && <StatusTag tone="primary" label={PENCIL_LABELS.ownPencil} />}
            </View>
            <Text variant="strong" className="tabular-nums">
              {formatRate(crew.dayRatePence)}
            </Text>
          </View>
          <Text variant="caption">{describeCrew(crew)}</Text>
          <ConfirmationLabel confirmedAt={crew.diaryConfirmedAt} />
          <VerifiedBadges types={crew.verifiedBadges} />
        </View>
      </Touchable>
      <View className="flex-row flex-wrap gap-x-2 gap-y-3">
        <AvailabilitySummary days={crew.availability} />
        {action}
      </View>
      {children}
    </Card>
  );
}
