import { useState } from "react";

import { CalendarGrid } from "@/components/calendar/calendar-grid";
import { DayDetails } from "@/components/calendar/day-details";
import { Button } from "@/components/ui/button";
import { MonthStepper } from "@/components/ui/month-stepper";
import { QueryBoundary } from "@/components/ui/query-boundary";
import { Screen } from "@/components/ui/screen";
import { SkeletonRows } from "@/components/ui/skeleton";
import { useMonthView } from "@dailies/client/calendar/month-view";
import { formatMonth } from "@dailies/rules/date-format";
import type { IsoDate } from "@dailies/rules/dates";

export default function CalendarScreen() {
  const [selectedDate, setSelectedDate] = useState<IsoDate>();
  const view = useMonthView(selectedDate, setSelectedDate);

  return (
    <Screen
      overline="Calendar"
      title={formatMonth(view.month)}
      action={
        <MonthStepper month={view.month} maxDate={view.maxDate} onChange={view.selectMonth} />
      }
    >
      <CalendarGrid view={view} />
      <QueryBoundary query={view.query} skeleton={<SkeletonRows rowCount={1} />}>
        {(calendar) =>
          view.selectedDay && <DayDetails calendar={calendar} day={view.selectedDay} />
        }
      </QueryBoundary>
      {!view.isCurrentMonth && (
        <Button
          variant="ghost"
          size="small"
          label="Back to today"
          onPress={() => view.selectDate(view.today)}
        />
      )}
    </Screen>
  );
}
