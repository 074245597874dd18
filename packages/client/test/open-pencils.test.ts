import { describe, expect, test } from "vitest";

import type { Pencil } from "@dailies/api/types.gen";
import { LIMITS } from "@dailies/rules/limits";

import { getOfferContextQuery } from "../src/pencils/offer-context";
import {
  getAllPencilsLabel,
  getOpenPencilsQuery,
  listPayableHolds,
  sortByUrgency,
} from "../src/pencils/open-pencils";
import { createPagedClient } from "./support/paged-client";
import { buildPencil } from "./support/records";

const OLDEST_PENCIL = buildPencil({ id: "oldest", crewUserId: "first-choice" });
const PENCILS = [...Array.from({ length: LIMITS.pageSize }, () => buildPencil()), OLDEST_PENCIL];

test("the open pencils include those past the server's first page", async () => {
  const client = createPagedClient(PENCILS);
  const { pages } = await client.queryClient.fetchInfiniteQuery(getOpenPencilsQuery(client));
  expect(pages.flatMap((page) => page.items)).toHaveLength(PENCILS.length);
});

test("the offer form finds the crew member's pencil past the server's first page", async () => {
  const client = createPagedClient(PENCILS);
  const query = getOfferContextQuery(client, OLDEST_PENCIL.jobId, OLDEST_PENCIL.crewUserId);
  expect((await client.queryClient.fetchQuery(query)).ownPencilDates).toEqual(OLDEST_PENCIL.dates);
});

describe("sortByUrgency", () => {
  const LATER = "2027-03-02T18:00:00.000Z";
  const HELD_PENCIL = buildPencil();
  const COUNTER_OFFER = { dates: HELD_PENCIL.dates, dayRatePence: 450_00 };

  test.each<[string, Partial<Pencil>]>([
    ["an offer", { status: "offered" }],
    ["a request for more time", { renewalHours: 24 }],
  ])("puts %s before a held pencil that expires sooner", (_name, overrides) => {
    const pencil = buildPencil({ ...overrides, expiresAt: LATER });
    expect(sortByUrgency([HELD_PENCIL, pencil])).toEqual([pencil, HELD_PENCIL]);
  });

  test("orders a countered offer by its expiry, like a held pencil", () => {
    const pencil = buildPencil({
      status: "offered",
      counterOffer: COUNTER_OFFER,
      expiresAt: LATER,
    });
    expect(sortByUrgency([pencil, HELD_PENCIL])).toEqual([HELD_PENCIL, pencil]);
  });
});

describe("getAllPencilsLabel", () => {
  const OFFER = buildPencil({ status: "offered" });

  test("is null when Home shows every pencil", () => {
    expect(getAllPencilsLabel([OFFER, OFFER])).toBeNull();
  });

  test("gives only the total when Home shows every offer", () => {
    expect(getAllPencilsLabel([OFFER, OFFER, buildPencil()])).toBe("See all 3 pencils");
  });

  test("counts the offers when Home omits one", () => {
    expect(getAllPencilsLabel([OFFER, OFFER, OFFER, buildPencil()])).toBe(
      "See all 4 pencils · 3 to answer",
    );
  });
});

describe("payable holds", () => {
  test("start with the hold that expires first", () => {
    const pencils = [
      buildPencil({ id: "later", expiresAt: "2027-03-03T09:00:00Z" }),
      buildPencil({ id: "sooner", expiresAt: "2027-03-02T09:00:00Z" }),
    ];

    expect(listPayableHolds(pencils)).toMatchObject([{ id: "sooner" }, { id: "later" }]);
  });

  test("exclude offers and holds whose payment is being captured", () => {
    const pencils = [buildPencil({ status: "offered" }), buildPencil({ isCapturing: true })];

    expect(listPayableHolds(pencils)).toEqual([]);
  });
});
