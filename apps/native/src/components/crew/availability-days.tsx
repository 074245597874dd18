import { View } from "react-native";

import { DayCell } from "@/components/ui/day-cell";
import { DayLegend } from "@/components/ui/day-legend";
import { DayTile, TILE_MAX_FONT_SCALE } from "@/components/ui/day-tile";
import { MonthGrid } from "@/components/ui/month-grid";
import { Text } from "@/components/ui/text";
import type { DayAvailability } from "@dailies/api/types.gen";
import {
  buildAvailabilityBar,
  describeDay,
  formatDayRange,
  formatDayState,
  groupDaysByMonth,
  MAX_LABELLED_DAY_COUNT,
  summariseAvailability,
} from "@dailies/client/crew/availability";
import { useToday } from "@dailies/client/time/hooks";
import type { DayState } from "@dailies/rules/availability";
import { formatShortDay, summariseDates } from "@dailies/rules/date-format";
import { getDateBounds, type IsoDate } from "@dailies/rules/dates";

/** The number of `LabelledDayTile`s that fit across a card on a 360-point screen. */
const MAX_TILES_PER_ROW = 4;

export function LabelledDayTile({
  date,
  state,
  label,
}: {
  date: IsoDate;
  state: DayState;
  label: string;
}) {
  const dateText =
    state === "unavailable" ? (
      <Text className="text-muted text-xs line-through" maxFontSizeMultiplier={TILE_MAX_FONT_SCALE}>
        {formatShortDay(date)}
      </Text>
    ) : (
      formatShortDay(date)
    );
  return (
    <DayTile
      state={state}
      text={
        <>
          {dateText}
          {`\n${label}`}
        </>
      }
      className="size-auto min-h-11 min-w-16"
      textClassName="px-1.5 py-1 text-center text-xs no-underline"
    />
  );
}

/** Fits `days` on one row by moving the words for their states to a caption. */
function CompactDays({ days }: { days: readonly DayAvailability[] }) {
  const { headline, exceptions } = buildAvailabilityBar(days);
  return (
    <View className="w-full gap-1.5">
      <View className="flex-row gap-1">
        {days.map((day) => (
          <View
            key={day.date}
            accessible
            role="img"
            aria-label={describeDay(day)}
            className="flex-1"
          >
            <DayTile
              state={day.state}
              text={formatShortDay(day.date).replace(" ", "\n")}
              className="size-auto min-h-11"
              textClassName="py-1 text-center text-xs"
            />
          </View>
        ))}
      </View>
      <Text variant="caption">{[headline, ...exceptions].join(" · ")}</Text>
    </View>
  );
}

/** Lays out `days`, which share a month, in weekday columns. */
function AvailabilityGrid({ days }: { days: readonly DayAvailability[] }) {
  const range = getDateBounds(days.map((day) => day.date));

  function renderDay(date: IsoDate) {
    const day = days.find((candidate) => candidate.date === date);
    return day && <DayCell date={date} state={day.state} />;
  }

  return <MonthGrid month={range.from} range={range} renderDay={renderDay} />;
}

/** Shows up to `MAX_LABELLED_DAY_COUNT` days on one row. */
export function LabelledDays({ days }: { days: readonly DayAvailability[] }) {
  if (days.length > MAX_TILES_PER_ROW) return <CompactDays days={days} />;
  return (
    <View className="shrink flex-row flex-wrap gap-1">
      {days.map((day) => (
        <View key={day.date} accessible role="img" aria-label={describeDay(day)}>
          <LabelledDayTile date={day.date} state={day.state} label={formatDayState(day)} />
        </View>
      ))}
    </View>
  );
}

export function AvailabilityDays({ days }: { days: readonly DayAvailability[] }) {
  const today = useToday();
  if (days.length <= MAX_LABELLED_DAY_COUNT) {
    const dates = days.map((day) => day.date);
    return (
      <View className="gap-1.5">
        <Text variant="caption">{summariseDates(dates, today)}</Text>
        <LabelledDays days={days} />
      </View>
    );
  }

  return (
    <>
      {groupDaysByMonth(days).map((group) => (
        <View key={group.month} className="w-full gap-1.5">
          <Text variant="caption">
            {formatDayRange(group.days, today)}: {summariseAvailability(group.days)}
          </Text>
          <AvailabilityGrid days={group.days} />
        </View>
      ))}
      <DayLegend />
    </>
  );
}
