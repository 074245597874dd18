import IconUsers from "@tabler/icons-react-native/IconUsers";
import { router } from "expo-router";
import { View } from "react-native";

import { AvailabilitySummary } from "@/components/crew/availability-summary";
import { BadgeFilter } from "@/components/crew/badge-filter";
import { VerifiedBadges } from "@/components/crew/verified-badges";
import { Avatar } from "@/components/ui/avatar";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Checkbox } from "@/components/ui/checkbox";
import { EmptyState } from "@/components/ui/empty-state";
import { ListSheet } from "@/components/ui/list-sheet";
import { Rating } from "@/components/ui/rating";
import { StatusTag } from "@/components/ui/status-tag";
import { Text } from "@/components/ui/text";
import { COMMON_LABELS } from "@dailies/client/common-labels";
import { CREW_LABELS, describeCrew } from "@dailies/client/crew/labels";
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
      {tag && <StatusTag {...tag} />}
      <AvailabilitySummary days={crew.availability} />
    </Card>
  );
}

interface SuggestionsSheetProps {
  row: GridRow;
  crewing: Crewing;
  onClose: () => void;
}

export function SuggestionsSheet({ row, crewing, onClose }: SuggestionsSheetProps) {
  const { list, filters, setFilters, isFiltered, emptyText } = useRoleSuggestions(row, crewing);

  function openSearch(): void {
    onClose();
    router.dismissTo("/crew");
  }

  const emptyAction = (
    <Button
      label={isFiltered ? CREW_LABELS.clearFilters : CREW_LABELS.searchAll}
      variant="secondary"
      size="small"
      onPress={isFiltered ? () => setFilters({}) : openSearch}
    />
  );

  return (
    <ListSheet
      isOpen
      title={getGradeName(row.role.grade)}
      onClose={onClose}
      footer={<Button label={COMMON_LABELS.done} onPress={onClose} />}
      header={<BadgeFilter filters={filters} onChange={setFilters} />}
      list={list}
      getKey={({ crew }) => crew.userId}
      renderItem={(suggestion) => <SuggestionCard {...suggestion} />}
      empty={<EmptyState icon={IconUsers} action={emptyAction} {...emptyText} />}
    />
  );
}
