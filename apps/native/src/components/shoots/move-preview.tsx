import IconCalendarShare from "@tabler/icons-react-native/IconCalendarShare";
import { View } from "react-native";

import { AvailabilitySummary } from "@/components/crew/availability-summary";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { ListScreen } from "@/components/ui/list-screen";
import { QueryBoundary } from "@/components/ui/query-boundary";
import type { ScreenProps } from "@/components/ui/screen";
import { Section } from "@/components/ui/section";
import { StatusTag } from "@/components/ui/status-tag";
import { Text } from "@/components/ui/text";
import type { PencilMove } from "@dailies/api/types.gen";
import { toLoadedList } from "@dailies/client/paging";
import { SHOOT_LABELS } from "@dailies/client/shoots/labels";
import {
  describeMove,
  getMoveTag,
  listMoveSections,
  type MovePreviewQuery,
  NO_MOVE_DATES,
} from "@dailies/client/shoots/move-form";
import { useToday } from "@dailies/client/time/hooks";

function MoveCard({ move }: { move: PencilMove }) {
  const today = useToday();
  return (
    <Card>
      <View className="gap-0.5">
        <View className="flex-row items-start gap-3">
          <Text variant="strong" className="min-w-0 flex-1">
            {move.pencil.crew.displayName}
          </Text>
          <StatusTag {...getMoveTag(move)} />
        </View>
        <Text variant="caption">{describeMove(move, today)}</Text>
      </View>
      <AvailabilitySummary days={move.availability} />
    </Card>
  );
}

interface MovePreviewProps extends ScreenProps {
  query: MovePreviewQuery;
  onCopyDates: (() => void) | null;
}

/** A screen that ends in the preview of a move. `children` scroll above it. */
export function MovePreview({ query, onCopyDates, children, ...screen }: MovePreviewProps) {
  const sections = query?.data ? listMoveSections(query.data) : [];
  const rows = sections.flatMap((section) => [section, ...section.moves]);
  const copyButton = onCopyDates && (
    <Button label={SHOOT_LABELS.copyDates} variant="secondary" size="small" onPress={onCopyDates} />
  );

  return (
    <ListScreen
      {...screen}
      list={toLoadedList(rows)}
      getKey={(row) => ("pencil" in row ? row.pencil.id : row.title)}
      renderItem={(row) =>
        "pencil" in row ? (
          <MoveCard move={row} />
        ) : (
          <View className="pt-2.5">
            <Section title={row.title}>
              <Text variant="muted">{row.description}</Text>
            </Section>
          </View>
        )
      }
    >
      {children}
      {query ? (
        <QueryBoundary query={query}>{() => null}</QueryBoundary>
      ) : (
        <EmptyState icon={IconCalendarShare} action={copyButton} {...NO_MOVE_DATES} />
      )}
    </ListScreen>
  );
}
