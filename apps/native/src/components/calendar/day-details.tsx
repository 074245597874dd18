import { Card } from "@/components/ui/card";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import type { Calendar, CalendarDay } from "@dailies/api/types.gen";
import { useDayDetails } from "@dailies/client/calendar/day-details";
import { formatLongDay } from "@dailies/rules/date-format";

import { DayActionButton } from "./day-action-button";
import { EntryRow } from "./entry-row";

export function DayDetails({ calendar, day }: { calendar: Calendar; day: CalendarDay }) {
  const { entries, emptyText, action } = useDayDetails(calendar, day);
  return (
    <Section title={formatLongDay(day.date)}>
      {entries.map((entry) => (
        <EntryRow key={entry.id} entry={entry} />
      ))}
      {entries.length === 0 && (
        <Card>
          <Text variant="caption">{emptyText}</Text>
        </Card>
      )}
      {action && <DayActionButton key={day.date} day={day} action={action} />}
    </Section>
  );
}
