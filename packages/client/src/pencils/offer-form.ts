import { PencilInput } from "@dailies/api/pencils";
import type { IsoDate } from "@dailies/rules/dates";
import { formatRate, parsePounds } from "@dailies/rules/money";
import type { ExpiryHours } from "@dailies/rules/pencils";
import { calculatePrice } from "@dailies/rules/pricing";

import { useClient } from "../context";
import { formatMoneyText, parseMoneyText } from "../forms/text-values";
import { useApiForm } from "../forms/use-api-form";
import { useNow } from "../time/hooks";
import { listKitOptions, listSelectedKit } from "./kit";
import type { OfferContext } from "./offer-context";
import { describeOfferExpiry, describeOfferRank, toOfferDay } from "./offer-terms";

interface OfferValues {
  dates: IsoDate[];
  dayRatePence: string;
  expiresInHours: ExpiryHours;
  /** Indexes into the crew member's kit list. */
  kitIndexes: number[];
}

export function useOfferForm(
  { job, crew, ownPencilDates }: OfferContext,
  onSuccess: (message: string) => unknown,
) {
  const { http } = useClient();
  const now = useNow();
  const { callTime } = job;
  const days = crew.availability.map((day) => toOfferDay(day, { callTime, ownPencilDates, now }));
  const offerableDates = days.filter((day) => !day.isBlocked).map((day) => day.date);

  const defaultValues: OfferValues = {
    dates: offerableDates,
    dayRatePence: formatMoneyText(job.dayRatePence),
    expiresInHours: 48,
    kitIndexes: [],
  };
  const form = useApiForm({
    defaultValues,
    schema: PencilInput,
    toInput: (values) => ({
      jobId: job.id,
      crewUserId: crew.userId,
      dates: values.dates,
      dayRatePence: parseMoneyText(values.dayRatePence),
      expiresInHours: values.expiresInHours,
      kit: listSelectedKit(crew, values.kitIndexes),
    }),
    send: (body) => http.POST("/pencils", { body }),
    onSuccess: () => onSuccess(`Pencil offered to ${crew.displayName}`),
  });

  const { dates, expiresInHours, kitIndexes } = form.values;
  const hasDates = dates.length > 0;

  function getDatesHint(): string {
    if (hasDates) return describeOfferRank(days.filter((day) => dates.includes(day.date)));
    if (offerableDates.length > 0) return "Pick the dates to hold.";
    return `${crew.displayName} cannot be pencilled on any of this job’s dates.`;
  }

  function getQuote() {
    const dayRatePence = parsePounds(form.values.dayRatePence);
    if (!hasDates || dayRatePence === null) return null;
    const terms = { dates, dayRatePence, kit: listSelectedKit(crew, kitIndexes) };
    return { ...terms, price: calculatePrice(terms, crew) };
  }

  return {
    form,
    days,
    canOffer: hasDates || offerableDates.length > 0,
    summary: `For ${job.title}. Their usual rate is ${formatRate(crew.dayRatePence)} a day.`,
    datesHint: getDatesHint(),
    expiryHint: hasDates
      ? describeOfferExpiry({ dates, callTime, expiresInHours }, now)
      : undefined,
    quote: getQuote(),
    paymentNote: `Nothing is charged now. You pay once ${crew.displayName} accepts the hold.`,
    kitOptions: listKitOptions(crew, kitIndexes, (indexes) =>
      form.setFieldValue("kitIndexes", indexes),
    ),
  };
}
