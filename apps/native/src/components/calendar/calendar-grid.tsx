import { View } from "react-native";

import { DayCell } from "@/components/ui/day-cell";
import { DayLegend } from "@/components/ui/day-legend";
import { MonthGrid } from "@/components/ui/month-grid";
import { Skeleton } from "@/components/ui/skeleton";
import type { MonthView } from "@dailies/client/calendar/month-view";
import { findCalendarDay } from "@dailies/client/calendar/queries";
import type { IsoDate } from "@dailies/rules/dates";

export function CalendarGrid({ view }: { view: MonthView }) {
  function renderDay(date: IsoDate) {
    const day = findCalendarDay(view.query.data, date);
    if (!day) return <Skeleton className="h-12 rounded-lg" />;
    return (
      <>
        <DayCell
          date={date}
          state={day.state}
          isSelected={date === view.selectedDate}
          onPress={() => view.selectDate(date)}
        />
        {date === view.today && (
          <View className="bg-foreground pointer-events-none absolute bottom-1.5 size-1 self-center rounded-full" />
        )}
      </>
    );
  }

  return (
    <View className="gap-4">
      <MonthGrid month={view.month} renderDay={renderDay} />
      <DayLegend />
    </View>
  );
}
