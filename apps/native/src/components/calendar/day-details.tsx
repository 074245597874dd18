import { NoteRow } from "@/components/diary/note-row";
import { Card } from "@/components/ui/card";
import { ExpandableList } from "@/components/ui/expandable-list";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import type { Calendar, CalendarDay } from "@dailies/api/types.gen";
import { useDayDetails } from "@dailies/client/calendar/day-details";
import { INITIAL_ENTRY_COUNT } from "@dailies/client/calendar/entries";
import { formatLongDay } from "@dailies/rules/date-format";

import { ActionButton } from "./action-button";
import { EntryRow } from "./entry-row";

export function DayDetails({ calendar, day }: { calendar: Calendar; day: CalendarDay }) {
  const { entries, notes, emptyText, action } = useDayDetails(calendar, day);
  return (
    <Section title={formatLongDay(day.date)}>
      <ExpandableList items={entries} initialCount={INITIAL_ENTRY_COUNT}>
        {(entry) => <EntryRow key={entry.id} entry={entry} />}
      </ExpandableList>
      {entries.length === 0 && (
        <Card>
          <Text variant="caption">{emptyText}</Text>
        </Card>
      )}
      {notes.map((note) => (
        <NoteRow key={note.id} note={note} />
      ))}
      {action && <ActionButton key={day.date} action={action} />}
    </Section>
  );
}
