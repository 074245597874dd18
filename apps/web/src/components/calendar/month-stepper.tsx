import { IconChevronLeft, IconChevronRight } from "@tabler/icons-react";

import { Button } from "@/components/ui/button";
import type { MonthView } from "@dailies/client/calendar/month-view";
import { COMMON_LABELS } from "@dailies/client/common-labels";
import { getMonthStart } from "@dailies/rules/dates";

export function MonthStepper({ view }: { view: MonthView }) {
  const nextMonth = getMonthStart(view.month, 1);
  return (
    <>
      <Button size="sm" onClick={() => view.selectDate(view.today)}>
        Today
      </Button>
      <Button
        variant="ghost"
        size="icon"
        icon={IconChevronLeft}
        aria-label={COMMON_LABELS.previousMonth}
        onClick={() => view.selectMonth(getMonthStart(view.month, -1))}
      />
      <Button
        variant="ghost"
        size="icon"
        icon={IconChevronRight}
        aria-label={COMMON_LABELS.nextMonth}
        disabled={nextMonth > view.maxDate}
        onClick={() => view.selectMonth(nextMonth)}
      />
    </>
  );
}
