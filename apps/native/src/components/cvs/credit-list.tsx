import type { ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import type { Credit } from "@dailies/api/types.gen";
import { CV_LABELS, describeCredit, INITIAL_CREDIT_COUNT } from "@dailies/client/cvs/labels";
import { useVisibleItems } from "@dailies/client/use-visible-items";

interface CreditListProps {
  credits: Credit[];
  renderActions?: (credit: Credit) => ReactNode;
}

export function CreditList({ credits, renderActions }: CreditListProps) {
  const { visibleItems, hasMore, showMore } = useVisibleItems(credits, INITIAL_CREDIT_COUNT);
  if (credits.length === 0) return <Text variant="muted">{CV_LABELS.noCredits}</Text>;
  return (
    <Card>
      {visibleItems.map((credit) => (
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
