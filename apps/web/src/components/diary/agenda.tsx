import { EntryRow } from "@/components/calendar/entry-row";
import { Card } from "@/components/ui/card";
import { DetailSection } from "@/components/ui/detail-layout";
import { ErrorState } from "@/components/ui/error-state";
import { ListSkeleton } from "@/components/ui/skeleton";
import type { MonthView } from "@dailies/client/calendar/month-view";
import { EMPTY_AGENDA_TEXT, useAgenda } from "@dailies/client/diary/agenda";
import { DIARY_LABELS } from "@dailies/client/diary/labels";

import { NoteRow } from "./note-row";

export function Agenda({ view }: { view: MonthView }) {
  const { data, error, refetch } = useAgenda(view);
  if (!data) return error ? <ErrorState error={error} onRetry={refetch} /> : <ListSkeleton />;
  return (
    <DetailSection title={DIARY_LABELS.agenda}>
      <Card className="grid grid-cols-2 gap-4">
        {data.totals.map(({ label, amount, days }) => (
          <dl key={label} className="text-muted text-[0.8125rem]">
            <dt>{label}</dt>
            <dd className="font-display text-foreground text-2xl tabular-nums">{amount}</dd>
            <dd>{days}</dd>
          </dl>
        ))}
      </Card>
      {data.rows.map((row) =>
        "entry" in row ? (
          <EntryRow key={row.id} entry={row.entry} />
        ) : (
          <NoteRow key={row.id} note={row.note} />
        ),
      )}
      {data.rows.length === 0 && <Card className="text-muted">{EMPTY_AGENDA_TEXT}</Card>}
    </DetailSection>
  );
}
