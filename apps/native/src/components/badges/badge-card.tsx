import { useRouter } from "expo-router";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ConfirmButton } from "@/components/ui/confirm-button";
import { Text } from "@/components/ui/text";
import type { Badge } from "@dailies/api/types.gen";
import { summariseBadge } from "@dailies/client/badges/labels";
import { useRemoveBadge } from "@dailies/client/badges/mutations";
import { COMMON_LABELS, getRemoveLabel } from "@dailies/client/common-labels";
import { useToday } from "@dailies/client/time/hooks";

import { BadgeHeading } from "./badge-heading";

export function BadgeCard({ badge }: { badge: Badge }) {
  const router = useRouter();
  const removeBadge = useRemoveBadge(badge.type);
  const { name, tag, description, uploadLabel, needsNewDocument, removal } = summariseBadge(
    badge,
    useToday(),
  );

  return (
    <Card className="gap-2.5">
      <BadgeHeading type={badge.type} name={name} tag={tag} />
      <Text variant="caption">{description}</Text>
      <View className="flex-row gap-2">
        <Button
          label={uploadLabel}
          aria-label={`${uploadLabel} ${name}`}
          variant={needsNewDocument ? "primary" : "secondary"}
          size="small"
          className="flex-1"
          onPress={() => router.push(`/badges/${badge.type}`)}
        />
        {badge.status !== "none" && (
          <ConfirmButton
            label={COMMON_LABELS.remove}
            aria-label={getRemoveLabel(name)}
            variant="ghost"
            size="small"
            isPending={removeBadge.isPending}
            confirmation={removal}
            onConfirm={removeBadge.mutate}
          />
        )}
      </View>
    </Card>
  );
}
