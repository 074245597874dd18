import { IconCalendarShare } from "@tabler/icons-react";

import { AvailabilitySummary } from "@/components/crew/availability-summary";
import { Avatar } from "@/components/ui/avatar";
import { Button } from "@/components/ui/button";
import { CardList } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { ErrorState } from "@/components/ui/error-state";
import { SectionLabel } from "@/components/ui/section-label";
import { ListSkeleton } from "@/components/ui/skeleton";
import { StatusTag } from "@/components/ui/status-tag";
import type { PencilMove } from "@dailies/api/types.gen";
import { COMMON_LABELS } from "@dailies/client/common-labels";
import { SHOOT_LABELS } from "@dailies/client/shoots/labels";
import {
  describeMove,
  getMoveTag,
  listMoveSections,
  type MovePreviewQuery,
  NO_MOVE_DATES,
} from "@dailies/client/shoots/move-form";
import { useToday } from "@dailies/client/time/hooks";
import { useVisibleItems } from "@dailies/client/use-visible-items";

const INITIAL_MOVE_COUNT = 8;

function MoveItem({ move }: { move: PencilMove }) {
  const today = useToday();
  const { crew } = move.pencil;
  const tag = getMoveTag(move);
  return (
    <li aria-label={crew.displayName} className="flex flex-wrap items-center gap-3 px-4 py-2.5">
      <Avatar id={crew.userId} name={crew.displayName} photoUrl={crew.photoUrl} />
      <div className="min-w-0 grow basis-48">
        <p className="font-semibold">{crew.displayName}</p>
        <p className="text-muted text-[0.8125rem]">{describeMove(move, today)}</p>
      </div>
      <StatusTag tone={tag.tone}>{tag.label}</StatusTag>
      <AvailabilitySummary days={move.availability} />
    </li>
  );
}

function MoveSection({ title, description, moves }: ReturnType<typeof listMoveSections>[number]) {
  const { visibleItems, hasMore, showMore } = useVisibleItems(moves, INITIAL_MOVE_COUNT);
  return (
    <section>
      <SectionLabel>{title}</SectionLabel>
      <p className="text-muted mt-1 mb-3">{description}</p>
      <CardList aria-label={title} className="empty:hidden">
        {visibleItems.map((move) => (
          <MoveItem key={move.pencil.id} move={move} />
        ))}
      </CardList>
      {hasMore && (
        <Button variant="ghost" className="mt-2 w-full" onClick={showMore}>
          {COMMON_LABELS.showMore}
        </Button>
      )}
    </section>
  );
}

interface MovePreviewProps {
  query: MovePreviewQuery;
  onCopyDates: (() => void) | null;
}

export function MovePreview({ query, onCopyDates }: MovePreviewProps) {
  const copyButton = onCopyDates && <Button onClick={onCopyDates}>{SHOOT_LABELS.copyDates}</Button>;

  if (!query) return <EmptyState icon={IconCalendarShare} action={copyButton} {...NO_MOVE_DATES} />;
  if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
  if (!query.data) return <ListSkeleton />;
  return listMoveSections(query.data).map((section) => (
    <MoveSection key={section.title} {...section} />
  ));
}
