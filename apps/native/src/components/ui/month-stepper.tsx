import IconChevronLeft from "@tabler/icons-react-native/IconChevronLeft";
import IconChevronRight from "@tabler/icons-react-native/IconChevronRight";
import { View } from "react-native";

import { COMMON_LABELS } from "@dailies/client/common-labels";
import { getMonthEnd, getMonthStart, type IsoDate } from "@dailies/rules/dates";

import { IconButton } from "./icon-button";

interface MonthStepperProps {
  month: IsoDate;
  /** Receives the first date of the new month. */
  onChange: (month: IsoDate) => void;
  minDate?: IsoDate;
  maxDate?: IsoDate;
}

export function MonthStepper({ month, onChange, minDate, maxDate }: MonthStepperProps) {
  return (
    <View className="flex-row">
      <IconButton
        label={COMMON_LABELS.previousMonth}
        icon={IconChevronLeft}
        disabled={minDate !== undefined && getMonthStart(month) <= minDate}
        onPress={() => onChange(getMonthStart(month, -1))}
      />
      <IconButton
        label={COMMON_LABELS.nextMonth}
        icon={IconChevronRight}
        disabled={maxDate !== undefined && getMonthEnd(month) >= maxDate}
        onPress={() => onChange(getMonthStart(month, 1))}
      />
    </View>
  );
}
