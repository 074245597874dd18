import IconCalendarShare from "@tabler/icons-react-native/IconCalendarShare";
import { View } from "react-native";

import { AvailabilityDays } from "@/components/crew/availability-days";
import { Card } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { QueryBoundary } from "@/components/ui/query-boundary";
import { Section } from "@/components/ui/section";
import { StatusTag } from "@/components/ui/status-tag";
import { Text } from "@/components/ui/text";
import type { PencilMove } from "@dailies/api/types.gen";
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

export function MovePreview({ query }: { query: MovePreviewQuery }) {
  if (!query) return <EmptyState icon={IconCalendarShare} {...NO_MOVE_DATES} />;
  return (
    <QueryBoundary query={query}>
      {(preview) =>
        listMoveSections(preview).map(({ title, description, moves }) => (
          <Section key={title} title={title}>
            <Text variant="muted">{description}</Text>
            {moves.map((move) => (
              <MoveCard key={move.pencil.id} move={move} />
            ))}
          </Section>
        ))
      }
    </QueryBoundary>
  );
}
