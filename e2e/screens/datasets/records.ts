import { addDays, type IsoDate } from "@dailies/rules/dates";
import { LIMITS } from "@dailies/rules/limits";
import { sendCallSheet } from "@dailies/test/call-sheets";
import {
  completeProviderPage,
  createHeldPencil,
  createJob,
  createOfferedPencil,
  createOpenCheckout,
  createPaidBooking,
  requireSuccess,
} from "@dailies/test/fixtures";
import { refundBooking } from "@dailies/test/refunds";
import { TEST_START_TIME, type TestUser } from "@dailies/test/server";
import { createShoot } from "@dailies/test/shoots";
import { openThread } from "@dailies/test/threads";

import { buildTitle, listPeriodDates, TODAY } from "./sizes";
import { buildKit, type Seed } from "./users";

export type Records = Awaited<ReturnType<typeof createRecords>>;

export function buildJobInput({ size }: Seed, index: number, dates: IsoDate[]) {
  return { title: buildTitle(size, index), dates, dayRatePence: size.dayRatePence };
}

/** Books `seed.crew` for the day that is `index + 2` days before today. */
export async function createPastBooking(seed: Seed, index: number, production: TestUser) {
  const { server, crew } = seed;
  const date = addDays(TODAY, -2 - index);
  server.clock.setTime(new Date(`${addDays(date, -2)}T10:00:00Z`));
  const jobInput = buildJobInput(seed, index, [date]);
  const { booking } = await createPaidBooking(server, { crew, production, jobInput });
  server.clock.setTime(new Date(TEST_START_TIME));
  return booking;
}

/** Creates the records that have a screen of their own, between `seed.crew` and `seed.production`. */
export async function createRecords(seed: Seed) {
  const { server, size, crew, production } = seed;
  const description = size.buildText(LIMITS.descriptionLength);
  const buildOptions = (index: number) => ({
    crew,
    production,
    jobInput: { ...buildJobInput(seed, index, listPeriodDates(size, index)), description },
    pencilInput: { kit: buildKit(size) },
  });

  const endedBooking = await createPastBooking(seed, 0, production);
  const shoot = await createShoot(production, {
    name: size.extendName("Spring car commercial"),
    dates: listPeriodDates(size, 0),
    description,
    roles: [{ department: "camera", grade: "1st-ac", dayRatePence: size.dayRatePence }],
  });
  const held = await createHeldPencil(server, buildOptions(1));
  const disputed = await createPaidBooking(server, buildOptions(2));
  await requireSuccess(
    production.post(`/bookings/${disputed.booking.id}/cancellation`, {
      reason: size.buildText(LIMITS.noteLength) || "Moved.",
    }),
  );

  const refunded = await createPaidBooking(server, buildOptions(7));
  await refundBooking(server, refunded.booking);
  const cancelled = await createOfferedPencil(server, buildOptions(8));
  await requireSuccess(production.post(`/jobs/${cancelled.job.id}/cancel`));

  const declined = await createOpenCheckout(server, buildOptions(9));
  await requireSuccess(
    completeProviderPage(server, declined.checkout.url, { outcome: "declined" }),
  );
  const appliedJob = await createJob(production, buildOptions(10).jobInput);
  await requireSuccess(
    crew.post(`/jobs/${appliedJob.id}/applications`, { note: size.buildText(LIMITS.noteLength) }),
  );

  return {
    declined,
    refunded,
    cancelled,
    endedBooking,
    shoot,
    held,
    disputed,
    thread: await openThread(production, held),
    offered: await createOfferedPencil(server, buildOptions(3)),
    paid: await createPaidBooking(server, buildOptions(4)),
    job: await createJob(production, buildOptions(5).jobInput),
    draftJob: await createJob(production, { ...buildOptions(6).jobInput, status: "draft" }),
  };
}

/** Books `seed.crew` on the shoot and sends its first call sheet. */
export async function createCallSheet(
  { server, size, crew, production }: Seed,
  { shoot }: Records,
) {
  await createPaidBooking(server, { crew, production, job: shoot.roles[0] });
  const dayPath = `/shoots/${shoot.id}/call-sheets/${shoot.dates[0]}`;
  return sendCallSheet({ production, dayPath }, { notes: size.buildText(LIMITS.messageLength) });
}

/** Returns the values that replace the `:name` parameters in the catalogue's paths. */
export function collectRecordIds(records: Records): Record<string, string> {
  const { job, shoot, paid } = records;
  return {
    crew: paid.crew.userId,
    company: job.company.id,
    job: job.id,
    draftJob: records.draftJob.id,
    filledJob: paid.job.id,
    cancelledJob: records.cancelled.job.id,
    shoot: shoot.id,
    shootDate: shoot.dates[0],
    offeredPencil: records.offered.pencil.id,
    heldPencil: records.held.pencil.id,
    bookedPencil: paid.pencil.id,
    releasedPencil: records.cancelled.pencil.id,
    checkout: records.declined.checkout.id,
    paidBooking: paid.booking.id,
    disputedBooking: records.disputed.booking.id,
    endedBooking: records.endedBooking.id,
    refundedBooking: records.refunded.booking.id,
    invoice: paid.booking.invoices[0].id,
    thread: records.thread.id,
  };
}
