import { PencilInput } from "@dailies/api/pencils";
import { expirePencils } from "@dailies/core/pencils/expire";
import { offerPencil } from "@dailies/core/pencils/offer";
import { acceptPencil, declinePencil, releasePencil } from "@dailies/core/pencils/respond";

import type { Demo } from "./demo";
import type { DemoJob, DemoJobs } from "./jobs";

export async function createOfferedPencil(
  demo: Demo,
  job: DemoJob,
  crewLogin: string,
  overrides?: Partial<PencilInput>,
) {
  const { actor } = await demo.signIn(crewLogin);
  const input = PencilInput.parse({
    jobId: job.id,
    crewUserId: actor.userId,
    dates: job.dates,
    dayRatePence: job.dayRatePence,
    expiresInHours: 48,
    ...overrides,
  });
  return offerPencil(job.production, input);
}

export async function createHeldPencil(
  demo: Demo,
  job: DemoJob,
  crewLogin: string,
  overrides?: Partial<PencilInput>,
) {
  const pencil = await createOfferedPencil(demo, job, crewLogin, overrides);
  return acceptPencil(await demo.signIn(crewLogin), pencil.id);
}

/** Creates pencils in every state except booked, which `seedBookings` adds. */
export async function seedPencils(demo: Demo, jobs: DemoJobs): Promise<void> {
  const { studioShoot, dramaPickUps, fashionFilm } = jobs;
  demo.setHoursAgo(56);
  await createOfferedPencil(demo, dramaPickUps, "sian", { expiresInHours: 24 });
  await createOfferedPencil(demo, fashionFilm, "tom", { expiresInHours: 24 });
  const declined = await createOfferedPencil(demo, dramaPickUps, "marek");
  await declinePencil(await demo.signIn("marek"), declined.id);
  const released = await createHeldPencil(demo, dramaPickUps, "priya");
  await releasePencil(dramaPickUps.production, released.id);

  demo.setHoursAgo(27);
  await expirePencils(demo.context);
  await createHeldPencil(demo, studioShoot, "tom");
  await createHeldPencil(demo, studioShoot, "dana", {
    kit: [{ name: "Focus kit", dailyHirePence: 75_00 }],
  });

  demo.setHoursAgo(7);
  await createOfferedPencil(demo, jobs.musicVideo, "tom", { expiresInHours: 24 });
  await createHeldPencil(demo, jobs.titleSequence, "tom", { expiresInHours: 72 });
  await createOfferedPencil(demo, jobs.titleSequence, "sian");
  await createHeldPencil(demo, dramaPickUps, "ellie");

  demo.setHoursAgo(2);
  await createOfferedPencil(demo, studioShoot, "yusuf");
}
