import { EntryRow } from "@/components/calendar/entry-row";
import { Card } from "@/components/ui/card";
import { DetailSection } from "@/components/ui/detail-layout";
import { ErrorState } from "@/components/ui/error-state";
import { ExpandableList } from "@/components/ui/expandable-list";
import { ListSkeleton } from "@/components/ui/skeleton";
import type { MonthView } from "@dailies/client/calendar/month-view";
import { EMPTY_AGENDA_TEXT, TOTALS_NOTE, useAgenda } from "@dailies/client/diary/agenda";
import { DIARY_LABELS } from "@dailies/client/diary/labels";

import { NoteRow } from "./note-row";

const INITIAL_ROW_COUNT = 30;

export function Agenda({ view }: { view: MonthView }) {
  const { data, error, refetch } = useAgenda(view);
  if (!data) return error ? <ErrorState error={error} onRetry={refetch} /> : <ListSkeleton />;
  return (
    <DetailSection title={DIARY_LABELS.agenda}>
      <Card className="flex flex-wrap gap-4">
        {data.totals.map(({ label, amount, days }) => (
          <dl key={label} className="text-muted flex-1 text-[0.8125rem]">
            <dt>{label}</dt>
            <dd className="font-display text-foreground text-2xl tabular-nums">{amount}</dd>
            <dd>{days}</dd>
          </dl>
        ))}
        <p className="text-muted w-full text-[0.8125rem]">{TOTALS_NOTE}</p>
      </Card>
      <ExpandableList key={view.month} items={data.rows} initialCount={INITIAL_ROW_COUNT}>
        {(row) =>
          "entry" in row ? (
            <EntryRow key={row.id} entry={row.entry} />
          ) : (
            <NoteRow key={row.id} note={row.note} />
          )
        }
      </ExpandableList>
      {data.rows.length === 0 && <Card className="text-muted">{EMPTY_AGENDA_TEXT}</Card>}
    </DetailSection>
  );
}
