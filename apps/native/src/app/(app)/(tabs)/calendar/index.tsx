import { useState } from "react";

import { CalendarGrid } from "@/components/calendar/calendar-grid";
import { DayDetails } from "@/components/calendar/day-details";
import { Agenda } from "@/components/diary/agenda";
import { Clashes } from "@/components/diary/clashes";
import { ConfirmationCard } from "@/components/diary/confirmation-card";
import { DiaryLinks } from "@/components/diary/diary-links";
import { Button } from "@/components/ui/button";
import { MonthStepper } from "@/components/ui/month-stepper";
import { QueryBoundary } from "@/components/ui/query-boundary";
import { Screen } from "@/components/ui/screen";
import { Segmented } from "@/components/ui/segmented";
import { SkeletonRows } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { useMonthView } from "@dailies/client/calendar/month-view";
import { DIARY_LABELS } from "@dailies/client/diary/labels";
import { SCREEN_TITLES } from "@dailies/client/screen-titles";
import { formatMonth } from "@dailies/rules/date-format";
import type { IsoDate } from "@dailies/rules/dates";

const LAYOUT_OPTIONS = [
  { value: "month", label: "Month" },
  { value: "agenda", label: DIARY_LABELS.agenda },
];

export default function CalendarScreen() {
  const [selectedDate, setSelectedDate] = useState<IsoDate>();
  const [layout, setLayout] = useState("month");
  const view = useMonthView(selectedDate, setSelectedDate);

  const header = {
    eyebrow: SCREEN_TITLES.calendar,
    // At the usual size, the longer month names wrap beside the stepper.
    title: (
      <Text variant="title" className="text-[30px]">
        {formatMonth(view.month)}
      </Text>
    ),
    action: <MonthStepper month={view.month} maxDate={view.maxDate} onChange={view.selectMonth} />,
  };
  const layoutControl = (
    <Segmented label="View" options={LAYOUT_OPTIONS} value={layout} onChange={setLayout} />
  );

  if (layout === "agenda") {
    return (
      <Agenda view={view} {...header}>
        {layoutControl}
        <Clashes view={view} />
      </Agenda>
    );
  }

  return (
    <Screen {...header}>
      {layoutControl}
      {!view.query.isLoadingError && <CalendarGrid view={view} />}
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
      <Clashes view={view} />
      {view.query.data && <ConfirmationCard />}
      <DiaryLinks date={view.futureDate} />
    </Screen>
  );
}
