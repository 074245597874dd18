import { expect, test } from "vitest";

import { LIMITS } from "@dailies/rules/limits";

import { getOfferContextQuery } from "../src/pencils/offer-context";
import { getOpenPencilsQuery } from "../src/pencils/open-pencils";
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
