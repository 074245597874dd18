import { addDays } from "@dailies/rules/dates";
import { LIMITS } from "@dailies/rules/limits";
import { createVerifiedBadge, uploadBadge } from "@dailies/test/badges";
import {
  createJob,
  createOfferedPencil,
  createProduction,
  requireSuccess,
} from "@dailies/test/fixtures";
import { createReview, CREDIT_INPUT } from "@dailies/test/reviews";
import { openThread, sendMessages } from "@dailies/test/threads";

import { buildJobInput, createPastBooking, type Records } from "./records";
import { buildCompanyName, buildTitle, listRowIndexes, TODAY } from "./sizes";
import type { Seed } from "./users";

async function createCv({ size, crew }: Seed): Promise<void> {
  await requireSuccess(crew.put("/profile/bio", { bio: size.buildText(LIMITS.bioLength) }));
  for (const index of listRowIndexes(size, LIMITS.creditCount)) {
    const names = { title: buildTitle(size, index), company: buildCompanyName(size, index) };
    const year = CREDIT_INPUT.year - (index % 20);
    await requireSuccess(crew.post("/profile/credits", { ...CREDIT_INPUT, ...names, year }));
  }
}

async function createBadges({ size, crew, staff }: Seed): Promise<void> {
  await createVerifiedBadge(crew, staff);
  await requireSuccess(uploadBadge(crew, { type: "licence" }));
  const { id } = await requireSuccess(uploadBadge(crew, { type: "union" }));
  const reason = size.buildText(LIMITS.noteLength);
  await requireSuccess(staff.post(`/staff/badges/${id}/reject`, { reason }));
}

/** Uses only weekends, which no job of the dataset covers. */
async function createDiary({ size, crew }: Seed): Promise<void> {
  const getSaturday = (weekIndex: number) => addDays(TODAY, 5 + 7 * weekIndex);
  for (const index of listRowIndexes(size, LIMITS.diaryEntryCount)) {
    const note = buildTitle(size, index);
    const saturday = getSaturday(index);
    await requireSuccess(crew.post("/day-blocks", { kind: "dates", dates: [saturday], note }));
    await requireSuccess(crew.post("/outside-pencils", { dates: [addDays(saturday, 1)], note }));
  }
  for (const index of listRowIndexes(size, LIMITS.calendarSourceCount)) {
    const source = { name: size.extendName(`Calendar ${index + 1}`), dates: [getSaturday(index)] };
    await requireSuccess(crew.post("/calendar/sources", { kind: "file", ...source }));
  }
}

/** Each row is a company with a job for the feed, and a pencil and thread on another job. */
async function createOffers(seed: Seed): Promise<void> {
  const { server, size, crew } = seed;
  for (const index of listRowIndexes(size)) {
    const production = await createProduction(server, { name: buildCompanyName(size, index + 1) });
    const jobInput = buildJobInput(seed, index, [addDays(TODAY, 2 + (index % 3))]);
    await createJob(production, { ...jobInput, title: buildTitle(size, index + 2) });
    const scenario = await createOfferedPencil(server, { crew, production, jobInput });
    const thread = await openThread(production, scenario);
    await sendMessages(server, production, thread, size.buildText(LIMITS.noteLength));
  }
}

async function createBlocks({ server, size, crew }: Seed): Promise<void> {
  for (const index of listRowIndexes(size)) {
    const production = await createProduction(server, { name: buildCompanyName(size, index) });
    const { id } = await requireSuccess(production.get("/company"));
    await requireSuccess(crew.put(`/blocks/${id}`));
  }
}

async function createMessages({ server, size, crew, production }: Seed, { thread }: Records) {
  for (const index of listRowIndexes(size)) {
    const sender = index % 2 === 0 ? production : crew;
    const text = index % 3 === 2 ? size.buildText(LIMITS.noteLength) : "Call time is 07:30.";
    await sendMessages(server, sender, thread, text);
  }
}

/** Creates past bookings, oldest first, and has both sides review two in three. */
export async function createWorkHistory(seed: Seed): Promise<void> {
  const { size, crew, production } = seed;
  for (const index of listRowIndexes(size).reverse()) {
    const booking = await createPastBooking(seed, index + 1, production);
    if (index % 3 === 2) continue;
    const review = { stars: 5 - (index % 2), text: size.buildText(LIMITS.reviewLength) };
    for (const author of [crew, production]) await createReview(author, booking, review);
  }
}

/** Fills the lists that `seed.crew` sees. */
export async function createCrewRows(seed: Seed, records: Records): Promise<void> {
  await createCv(seed);
  await createBadges(seed);
  await createDiary(seed);
  await createOffers(seed);
  await createBlocks(seed);
  await createMessages(seed, records);
}
