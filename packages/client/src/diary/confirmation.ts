import { useMutation, useQuery } from "@tanstack/react-query";

import { countDaysBetween } from "@dailies/rules/dates";
import { toLondonDate } from "@dailies/rules/london-time";
import { formatCount } from "@dailies/rules/text";

import { useClient } from "../context";
import { useToday } from "../time/hooks";
import { getDiaryQuery } from "./queries";

export const CONFIRM_DIARY_LABEL = "Confirm diary";

const STALE_DAY_COUNT = 7;

export const CONFIRMATION_HINT =
  "Productions see this, and a recently confirmed diary ranks higher.";

function countDaysSince(confirmedAt: string, today: string): number {
  return countDaysBetween(toLondonDate(new Date(confirmedAt)), today);
}

function describeDiaryConfirmation(dayCount: number): string {
  if (dayCount <= 0) return "Diary confirmed today";
  return `Diary confirmed ${dayCount === 1 ? "yesterday" : `${formatCount(dayCount, "day")} ago`}`;
}

export function useConfirmationLabel(confirmedAt: string): string {
  return describeDiaryConfirmation(countDaysSince(confirmedAt, useToday()));
}

/** Returns null until the diary has loaded. */
export function useDiaryConfirmation() {
  const client = useClient();
  const today = useToday();
  const { data: diary } = useQuery(getDiaryQuery(client));
  const mutation = useMutation({ mutationFn: () => client.http.POST("/diary/confirm") });
  if (!diary) return null;

  const dayCount = countDaysSince(diary.confirmedAt, today);
  return {
    label: describeDiaryConfirmation(dayCount),
    isConfirmedToday: dayCount <= 0,
    isStale: dayCount >= STALE_DAY_COUNT,
    mutation,
  };
}
