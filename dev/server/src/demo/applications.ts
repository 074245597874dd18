import { applyToJob } from "@dailies/core/applications/apply";
import { declineApplication, withdrawApplication } from "@dailies/core/applications/close";

import type { Demo } from "./demo";
import type { DemoJob, DemoJobs } from "./jobs";

async function createApplication(demo: Demo, job: DemoJob, crewLogin: string, note?: string) {
  return applyToJob(await demo.signIn(crewLogin), { id: job.id, note });
}

export async function seedApplications(demo: Demo, jobs: DemoJobs): Promise<void> {
  const { studioShoot, dramaPickUps, documentary } = jobs;
  demo.setHoursAgo(60);
  await createApplication(demo, studioShoot, "priya", "Free all three days, with my own kit.");
  await createApplication(demo, studioShoot, "dana", "I pulled on two car jobs last month.");
  await createApplication(demo, studioShoot, "sian");
  await createApplication(demo, dramaPickUps, "tom", "I’m ten minutes from the studio.");
  await createApplication(demo, documentary, "lukasz");

  const declined = await createApplication(demo, studioShoot, "callum", "Keen to step up.");
  await declineApplication(studioShoot.production, declined.id);
  const withdrawn = await createApplication(demo, dramaPickUps, "yusuf");
  await withdrawApplication(await demo.signIn("yusuf"), withdrawn.id);
}
