import IconUsers from "@tabler/icons-react-native/IconUsers";
import { View } from "react-native";

import { AvailabilityDays } from "@/components/crew/availability-days";
import { VerifiedBadges } from "@/components/crew/verified-badges";
import { Avatar } from "@/components/ui/avatar";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Checkbox } from "@/components/ui/checkbox";
import { EmptyState } from "@/components/ui/empty-state";
import { LoadingState } from "@/components/ui/query-boundary";
import { Rating } from "@/components/ui/rating";
import { RetryRow } from "@/components/ui/retry-row";
import { Sheet } from "@/components/ui/sheet";
import { StatusTag } from "@/components/ui/status-tag";
import { Text } from "@/components/ui/text";
import { describeCrew } from "@dailies/client/crew/labels";
import type { Crewing } from "@dailies/client/shoots/crewing";
import type { GridRow } from "@dailies/client/shoots/grid";
import { type Suggestion, useRoleSuggestions } from "@dailies/client/shoots/suggestions";
import { formatRate } from "@dailies/rules/money";
import { getGradeName } from "@dailies/rules/roles";

function SuggestionCard({ crew, tag, toggleLabel, isChosen, canToggle, toggleChosen }: Suggestion) {
  return (
    <Card>
      <View className="flex-row items-start gap-3">
        <Avatar id={crew.userId} name={crew.displayName} photoUrl={crew.photoUrl} />
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text variant="strong" className="shrink">
              {crew.displayName}
            </Text>
            <Rating average={crew.ratingAvg} count={crew.ratingCount} />
            {tag && <StatusTag {...tag} />}
          </View>
          <Text variant="caption">{describeCrew(crew)}</Text>
          <Text variant="caption">Usually {formatRate(crew.dayRatePence)} a day</Text>
          <VerifiedBadges types={crew.verifiedBadges} />
        </View>
        <Checkbox
          isLabelHidden
          label={toggleLabel}
          value={isChosen}
          disabled={!canToggle}
          onChange={toggleChosen}
        />
      </View>
      <AvailabilityDays days={crew.availability} />
    </Card>
  );
}

interface SuggestionsSheetProps {
  row: GridRow;
  crewing: Crewing;
  onClose: () => void;
}

export function SuggestionsSheet({ row, crewing, onClose }: SuggestionsSheetProps) {
  const { list, emptyText } = useRoleSuggestions(row, crewing);
  const isEmpty = list.items.length === 0 && !list.isPending && !list.error;
  return (
    <Sheet
      isOpen
      title={getGradeName(row.role.grade)}
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      {list.items.map((suggestion) => (
        <SuggestionCard key={suggestion.crew.userId} {...suggestion} />
      ))}
      {list.isPending && <LoadingState />}
      {isEmpty && <EmptyState icon={IconUsers} {...emptyText} />}
      {list.error && <RetryRow error={list.error} onRetry={list.retry} />}
      {list.hasMore && !list.error && (
        <Button
          label="Show more"
          variant="secondary"
          isPending={list.isLoadingMore}
          onPress={list.loadMore}
        />
      )}
    </Sheet>
  );
}
