import { Card } from "@/components/ui/card";
import { DetailSection } from "@/components/ui/detail-layout";
import type { Calendar, CalendarDay } from "@dailies/api/types.gen";
import { useDayDetails } from "@dailies/client/calendar/day-details";
import { formatLongDay } from "@dailies/rules/date-format";

import { DayActionButton } from "./day-action-button";
import { EntryRow } from "./entry-row";

export function DayDetails({ calendar, day }: { calendar: Calendar; day: CalendarDay }) {
  const { entries, emptyText, action } = useDayDetails(calendar, day);
  return (
    <DetailSection title={formatLongDay(day.date)}>
      {entries.map((entry) => (
        <EntryRow key={entry.id} entry={entry} />
      ))}
      {entries.length === 0 && (
        <Card aria-live="polite" className="text-muted">
          {emptyText}
        </Card>
      )}
      {action && <DayActionButton key={day.date} day={day} action={action} />}
    </DetailSection>
  );
}
