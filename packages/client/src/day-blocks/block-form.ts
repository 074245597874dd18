import { useQuery } from "@tanstack/react-query";

import { DayBlockInput } from "@dailies/api/day-blocks";
import { formatFullDate, WEEKDAY_NAMES } from "@dailies/rules/date-format";
import { getMonthEnd, getMonthStart, type IsoDate } from "@dailies/rules/dates";
import { listBlockDates } from "@dailies/rules/day-blocks";
import { LIMITS } from "@dailies/rules/limits";
import { formatCount } from "@dailies/rules/text";

import { listOpenPencilsOn, listPencilHolders } from "../calendar/decline-pencils";
import { getRollingCalendarQuery } from "../calendar/queries";
import { useClient } from "../context";
import type { FormField } from "../forms/field";
import { useApiForm } from "../forms/use-api-form";
import { readData } from "../http/read-data";
import { useToday } from "../time/hooks";

export const BLOCK_LABELS = {
  description: "Productions see only that you’re unavailable. Booked days stay booked.",
  kind: "When",
  weekdays: "Weekdays",
  from: "From",
  to: "Until",
  declineReason:
    "You’re pencilled on these days. To save the block, you must decline each pencil in full. The productions will be told.",
  submit: "Save block",
  saved: "Block saved",
};

export const BLOCK_KIND_OPTIONS = [
  { value: "dates", label: "Chosen dates" },
  { value: "weekly", label: "Every week" },
] as const;

const DEFAULT_MONTH_COUNT = 3;

interface BlockValues {
  kind: DayBlockInput["kind"];
  dates: IsoDate[];
  weekdays: number[];
  from: IsoDate;
  to: IsoDate;
  note: string;
  declinePencilIds: string[];
}

export function listWeekdayToggles({ state, handleChange }: FormField<number[]>) {
  return WEEKDAY_NAMES.map((label, weekday) => ({
    label,
    value: state.value.includes(weekday),
    onChange(isSelected: boolean) {
      const otherWeekdays = state.value.filter((other) => other !== weekday);
      handleChange(isSelected ? [...otherWeekdays, weekday] : otherWeekdays);
    },
  }));
}

function toDateOption(date: IsoDate) {
  return { value: date, label: formatFullDate(date) };
}

export function useBlockForm(
  defaultDate: IsoDate | undefined,
  onSuccess: (block: { dates: IsoDate[] }) => unknown,
) {
  const client = useClient();
  const today = useToday();
  const { data: calendar } = useQuery(getRollingCalendarQuery(client));
  const defaultValues: BlockValues = {
    kind: "dates",
    dates: defaultDate ? [defaultDate] : [],
    weekdays: [],
    from: today,
    to: getMonthEnd(getMonthStart(today, DEFAULT_MONTH_COUNT)),
    note: "",
    declinePencilIds: [],
  };
  const form = useApiForm({
    defaultValues,
    schema: DayBlockInput,
    send: (body) => readData(client.http.POST("/day-blocks", { body })),
    onSuccess,
  });

  const months = Array.from({ length: LIMITS.yearsAhead * 12 }, (_, index) =>
    getMonthStart(today, index),
  );
  const pencils = calendar ? listOpenPencilsOn(calendar, listBlockDates(form.values)) : [];
  const pencilIds = pencils.map(({ id }) => id);
  // The consent is stored as ids, so it does not extend to a pencil that clashes later.
  const declineConsent = {
    label: `Decline ${formatCount(pencils.length, "pencil")}`,
    value: pencilIds.every((id) => form.values.declinePencilIds.includes(id)),
    onChange: (isChecked: boolean) =>
      form.setFieldValue("declinePencilIds", isChecked ? pencilIds : []),
  };
  return {
    form,
    calendar,
    pencilHolders: listPencilHolders(pencils),
    fromOptions: [{ value: today, label: "Today" }, ...months.slice(1).map(toDateOption)],
    toOptions: months.map(getMonthEnd).map(toDateOption),
    declineConsent: pencils.length > 0 ? declineConsent : null,
  };
}
