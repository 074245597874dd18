import type { ReactNode } from "react";
import { View } from "react-native";

import { WEEKDAY_NAMES } from "@dailies/rules/date-format";
import {
  addDays,
  type DateRange,
  getMonthEnd,
  getMonthStart,
  getWeekdayIndex,
  getWeekStart,
  type IsoDate,
  listDates,
} from "@dailies/rules/dates";

import { Text } from "./text";

interface MonthGridProps {
  /** Any date in the month to show. */
  month: IsoDate;
  /** Omits the weeks outside it. Defaults to the whole month. */
  range?: DateRange;
  renderDay: (date: IsoDate) => ReactNode;
}

export function MonthGrid({ month, range, renderDay }: MonthGridProps) {
  const firstDate = range?.from ?? getMonthStart(month);
  const lastDate = range?.to ?? getMonthEnd(month);
  const firstMonday = getWeekStart(firstDate);
  const mondays = listDates(firstMonday, lastDate).filter((date) => getWeekdayIndex(date) === 0);

  return (
    <View className="gap-[5px]">
      <View aria-hidden className="flex-row gap-[5px] pb-1">
        {WEEKDAY_NAMES.map((name) => (
          <Text key={name} variant="eyebrow" className="flex-1 text-center">
            {name[0]}
          </Text>
        ))}
      </View>
      {mondays.map((monday) => (
        <View key={monday} className="flex-row gap-[5px]">
          {listDates(monday, addDays(monday, 6)).map((date) => (
            <View key={date} className="flex-1">
              {date >= firstDate && date <= lastDate && renderDay(date)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
