import type { ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import type { Credit } from "@dailies/api/types.gen";
import { useVisibleCredits } from "@dailies/client/cvs/credit-list";
import { CV_LABELS, describeCredit } from "@dailies/client/cvs/labels";

interface CreditListProps {
  credits: Credit[];
  renderActions?: (credit: Credit) => ReactNode;
}

export function CreditList({ credits, renderActions }: CreditListProps) {
  const { visibleCredits, hasMore, showMore } = useVisibleCredits(credits);
  if (credits.length === 0) return <Text variant="muted">{CV_LABELS.noCredits}</Text>;
  return (
    <Card>
      {visibleCredits.map((credit) => (
        <View key={credit.id} className="flex-row items-start">
          <View className="flex-1">
            <Text variant="strong">{credit.title}</Text>
            <Text variant="caption">
              {credit.year} · {describeCredit(credit)}
            </Text>
          </View>
          {renderActions?.(credit)}
        </View>
      ))}
      {hasMore && (
        <Button label={CV_LABELS.showMoreCredits} variant="ghost" size="small" onPress={showMore} />
      )}
    </Card>
  );
}
