import { useQuery } from "@tanstack/react-query";
import { useState } from "react";

import { MoveInput } from "@dailies/api/shoots";
import type { MovePreview, PencilMove, PencilResult, Shoot } from "@dailies/api/types.gen";
import { summariseDates } from "@dailies/rules/date-format";
import { areDatesEqual, type IsoDate } from "@dailies/rules/dates";
import { getGradeName } from "@dailies/rules/roles";
import { formatCount } from "@dailies/rules/text";

import { useClient } from "../context";
import { useApiForm } from "../forms/use-api-form";
import { readData } from "../http/read-data";
import { useToday } from "../time/hooks";
import { buildGrid } from "./grid";
import { BOOKINGS_TO_CANCEL, SHOOT_LABELS } from "./labels";
import { getMovePreviewQuery } from "./queries";

export const NO_MOVE_DATES = {
  title: "Pick the new dates",
  description: "You will see who is free on them before anything changes.",
};

const DEFAULT_VALUES: MoveInput = { dates: [], expiresInHours: 48 };

export function getMoveTag({ pencil, offerDates, availability }: PencilMove) {
  if (pencil.status === "booked") return { label: "Stays booked", tone: "booked" } as const;
  if (offerDates.length === 0) return { label: "Not free", tone: "danger" } as const;
  if (offerDates.length === availability.length) {
    return { label: "Can move", tone: "free" } as const;
  }
  return { label: `${offerDates.length} of ${availability.length} days`, tone: "primary" } as const;
}

/** Includes a booking's dates, because `availability` covers only the new dates. */
export function describeMove({ pencil }: PencilMove, today: IsoDate): string {
  const gradeName = getGradeName(pencil.job.grade);
  if (pencil.status !== "booked") return gradeName;
  return `${gradeName}, booked for ${summariseDates(pencil.dates, today)}`;
}

function countLostDays({ availability, offerDates }: PencilMove): number {
  return availability.length - offerDates.length;
}

/** Crew who cannot follow the move come first. */
export function listMoveSections({ pencils, bookings }: MovePreview) {
  const description =
    pencils.length === 0
      ? "No open pencil is affected."
      : "Each is released, then offered at the same rate for the days that the person can do. They need to accept again.";
  const moves = [...pencils].sort((a, b) => countLostDays(b) - countLostDays(a));
  const sections = [{ title: "Open pencils", description, moves }];
  return bookings.length > 0 ? [...sections, { ...BOOKINGS_TO_CANCEL, moves: bookings }] : sections;
}

export function useMoveForm(shoot: Shoot) {
  const client = useClient();
  const [results, setResults] = useState<PencilResult[] | null>(null);
  const form = useApiForm({
    defaultValues: DEFAULT_VALUES,
    schema: MoveInput,
    send: (body) =>
      readData(client.http.POST("/shoots/{id}/move", { params: { path: { id: shoot.id } }, body })),
    onSuccess: (response) => setResults(response.results),
  });
  const { dates } = form.values;
  const hasNewDates = dates.length > 0 && !areDatesEqual(dates, shoot.dates);
  const preview = useQuery({
    ...getMovePreviewQuery(client, shoot.id, dates),
    enabled: hasNewDates && !form.isSubmitting && results === null,
  });
  const offerCount = preview.data?.pencils.filter((move) => move.offerDates.length > 0).length;
  const today = useToday();
  const shootDates = summariseDates(shoot.dates, today);

  return {
    form,
    title: results ? "Dates moved" : SHOOT_LABELS.move,
    subtitle: results ? `The shoot is now on ${shootDates}.` : `Currently ${shootDates}.`,
    defaultMonth: shoot.dates.find((date) => date >= today),
    /** Null once a date is picked. */
    copyCurrentDates: dates.length > 0 ? null : () => form.setFieldValue("dates", shoot.dates),
    /** Null until the picked dates differ from the current ones. */
    preview: hasNewDates ? preview : null,
    /** Null until the shoot has moved. */
    outcome: results && { results, bookingsToCancel: buildGrid(shoot).bookingsToCancel },
    submitLabel: offerCount
      ? `Move and re-offer ${formatCount(offerCount, "pencil")}`
      : "Move shoot",
  };
}

export type MovePreviewQuery = ReturnType<typeof useMoveForm>["preview"];
