import IconCalendarShare from "@tabler/icons-react-native/IconCalendarShare";
import { View } from "react-native";

import { AvailabilityDays } from "@/components/crew/availability-days";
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
import {
  getMoveTag,
  listMoveSections,
  type MovePreviewQuery,
  NO_MOVE_DATES,
} from "@dailies/client/shoots/move-form";
import { getGradeName } from "@dailies/rules/roles";

function MoveCard({ move }: { move: PencilMove }) {
  return (
    <Card>
      <View className="flex-row items-start gap-3">
        <View className="flex-1">
          <Text variant="strong">{move.pencil.crew.displayName}</Text>
          <Text variant="caption">{getGradeName(move.pencil.job.grade)}</Text>
        </View>
        <StatusTag {...getMoveTag(move)} />
      </View>
      <AvailabilityDays days={move.availability} />
    </Card>
  );
}

/** A screen that ends in the preview of a move. `children` scroll above it. */
export function MovePreview({
  query,
  children,
  ...screen
}: ScreenProps & { query: MovePreviewQuery }) {
  const sections = query?.data ? listMoveSections(query.data) : [];
  const rows = sections.flatMap((section) => [section, ...section.moves]);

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
        <EmptyState icon={IconCalendarShare} {...NO_MOVE_DATES} />
      )}
    </ListScreen>
  );
}
