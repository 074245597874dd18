import { describe, expect, test, vi } from "vitest";

import type { DayAvailability } from "@dailies/api/types.gen";
import { listDates } from "@dailies/rules/dates";

import {
  bindAllOfferDays,
  describeOfferExpiry,
  describeOfferRank,
  type OfferDay,
  toOfferDay,
} from "../src/pencils/offer-terms";

const NOW = new Date("2027-03-01T09:00:00Z");
const OPTIONS = { callTime: null, ownPencilDates: [], now: NOW };
const FREE_DAY: DayAvailability = { date: "2027-03-03", state: "free", pencilCount: 0 };
const PENCILLED_DAY: DayAvailability = { date: "2027-03-04", state: "pencilled", pencilCount: 2 };

describe("the offer form", () => {
  test("allows a day that other productions have pencilled", () => {
    expect(toOfferDay(PENCILLED_DAY, OPTIONS)).toMatchObject({
      label: "2 pencils",
      isBlocked: false,
    });
  });

  test.each(["booked", "unavailable"] as const)("blocks a day that is %s", (state) => {
    expect(toOfferDay({ ...FREE_DAY, state }, OPTIONS).isBlocked).toBe(true);
  });

  test("blocks a day that the job has already pencilled", () => {
    const options = { ...OPTIONS, ownPencilDates: [PENCILLED_DAY.date] };
    expect(toOfferDay(PENCILLED_DAY, options)).toMatchObject({
      label: "Your pencil",
      isBlocked: true,
    });
  });

  test.each([
    { callTime: null, isBlocked: true },
    { callTime: "08:00", isBlocked: true },
    { callTime: "18:00", isBlocked: false },
  ])("blocks today ($isBlocked) when the call time is $callTime", ({ callTime, isBlocked }) => {
    const today = { ...FREE_DAY, date: "2027-03-01" };
    expect(toOfferDay(today, { ...OPTIONS, callTime }).isBlocked).toBe(isBlocked);
  });
});

describe("the note on an offer's rank", () => {
  test("gives first pencil on free days", () => {
    expect(describeOfferRank([FREE_DAY])).toBe("You will have first pencil.");
  });

  test("gives the worst rank of the selected days", () => {
    expect(describeOfferRank([FREE_DAY, PENCILLED_DAY])).toContain("third pencil");
  });
});

describe("the note on an offer's expiry", () => {
  const offer = { dates: ["2027-03-03"], callTime: null };

  test("states the time after the chosen hours", () => {
    expect(describeOfferExpiry({ ...offer, expiresInHours: 24 }, NOW)).toBe(
      "Expires tomorrow, 09:00.",
    );
  });

  test("explains an expiry that the first date shortens", () => {
    expect(describeOfferExpiry({ ...offer, expiresInHours: 72 }, NOW)).toBe(
      "Expires tomorrow, 23:59, as the first date starts.",
    );
  });
});

test("ticking all days of a long job leaves out the blocked ones", () => {
  const dates = listDates("2027-03-01", "2027-03-10");
  const days = dates.map((date, index): OfferDay => ({
    date,
    state: "free",
    pencilCount: 0,
    label: "",
    isBlocked: index === 0,
  }));
  const handleChange = vi.fn<(dates: string[]) => void>();
  const field = {
    name: "dates",
    state: { value: [], meta: { errors: [] } },
    handleChange,
  };

  bindAllOfferDays(days, field)?.toggleAll();

  expect(handleChange).toHaveBeenCalledWith(dates.slice(1));
});
