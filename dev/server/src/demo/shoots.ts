import { type Shoot, ShootInput } from "@dailies/api/shoots";
import type { ActorContext } from "@dailies/core/context";
import { getJob } from "@dailies/core/jobs/read";
import { createShoot } from "@dailies/core/shoots/save";

import { createPaidBooking } from "./bookings";
import type { Demo } from "./demo";
import type { DemoJob } from "./jobs";
import { createHeldPencil, createOfferedPencil } from "./pencils";

const ROLES = [
  { department: "camera", grade: "director-of-photography", dayRatePence: 950_00 },
  { department: "camera", grade: "1st-ac", dayRatePence: 480_00 },
  { department: "camera", grade: "dit", dayRatePence: 520_00 },
  { department: "sound", grade: "sound-recordist", dayRatePence: 480_00 },
  { department: "lighting", grade: "gaffer", dayRatePence: 540_00 },
  { department: "grip", grade: "key-grip", dayRatePence: 510_00 },
  { department: "hair-and-make-up", grade: "make-up-artist", dayRatePence: 380_00 },
];

const EARLIER_LOGINS_BY_GRADE = { dit: "owen", "key-grip": "kofi" };

function findRoleId(shoot: Shoot, grade: string): string | undefined {
  return shoot.roles.find((role) => role.grade === grade)?.id;
}

async function getRoleJob(production: ActorContext, shoot: Shoot, grade: string): Promise<DemoJob> {
  const jobId = findRoleId(shoot, grade);
  if (!jobId) throw new Error(`Shoot "${shoot.name}" has no role with grade "${grade}".`);
  return { ...(await getJob(production, jobId)), production };
}

async function createEarlierShoot(demo: Demo, production: ActorContext): Promise<Shoot> {
  demo.setHoursAgo(56 * 24);
  const input = ShootInput.parse({
    name: "Winter tyre campaign",
    dates: demo.listDates(-52, 2),
    postcode: "SL0 0NH",
    isUnlisted: true,
    roles: ROLES.filter((role) => role.grade in EARLIER_LOGINS_BY_GRADE),
  });
  const shoot = await createShoot(production, input);
  for (const [grade, login] of Object.entries(EARLIER_LOGINS_BY_GRADE)) {
    await createPaidBooking(demo, await getRoleJob(production, shoot, grade), login);
  }
  return shoot;
}

/** Creates a finished shoot, and returns a later one that has a cell in every state. */
export async function seedShoots(demo: Demo) {
  const production = await demo.signIn("northlight");
  const earlierShoot = await createEarlierShoot(demo, production);

  demo.setHoursAgo(20);
  const input = ShootInput.parse({
    name: "Spring car commercial",
    dates: demo.listDates(16, 3),
    postcode: "SL0 0NH",
    callTime: "07:30",
    poNumber: "NL-2041",
    description: "Three studio days with a car on a turntable. Parking and lunch provided.",
    roles: ROLES.map((role) => ({ ...role, templateJobId: findRoleId(earlierShoot, role.grade) })),
  });
  const shoot = await createShoot(production, input);
  const getJobByGrade = (grade: string) => getRoleJob(production, shoot, grade);
  await createPaidBooking(demo, await getJobByGrade("director-of-photography"), "ines");
  await createPaidBooking(demo, await getJobByGrade("gaffer"), "niamh");
  await createHeldPencil(demo, await getJobByGrade("1st-ac"), "priya", { expiresInHours: 24 });
  await createHeldPencil(demo, await getJobByGrade("1st-ac"), "marek");
  await createHeldPencil(demo, await getJobByGrade("sound-recordist"), "hana");

  demo.setHoursAgo(1);
  await createOfferedPencil(demo, await getJobByGrade("make-up-artist"), "bea");
  return { shoot, production };
}
