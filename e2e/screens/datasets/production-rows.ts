import { MAX_COLLEAGUE_COUNT } from "@dailies/rules/colleagues";
import { addDays } from "@dailies/rules/dates";
import { LIMITS } from "@dailies/rules/limits";
import { DEPARTMENTS } from "@dailies/rules/roles";
import { createColleague } from "@dailies/test/colleagues";
import {
  createCrew,
  createHeldPencil,
  createOfferedPencil,
  createPaidBooking,
  requireSuccess,
} from "@dailies/test/fixtures";
import type { TestUser } from "@dailies/test/server";
import { createRoleCrew, createShoot } from "@dailies/test/shoots";

import type { Records } from "./records";
import { buildPersonName, buildTitle, listRowIndexes, pickItem, TODAY } from "./sizes";
import type { Seed } from "./users";

/** The owner, the colleague and the invitee that `createUsers` adds. */
const EXISTING_COLLEAGUE_COUNT = 3;

/** Excludes Camera, whose jobs would alert every applicant. */
const OTHER_ROLES = DEPARTMENTS.filter(({ id }) => id !== "camera").flatMap((department) =>
  department.grades.map((grade) => ({ department: department.id, grade: grade.id })),
);

/** Returns the applicants. Each is on the crew list, and every second one is pencilled. */
export async function createApplicants({ server, size, production }: Seed, { job }: Records) {
  const note = size.buildText(LIMITS.noteLength);
  const applicants: TestUser[] = [];
  for (const index of listRowIndexes(size)) {
    const displayName = buildPersonName(size, index + 1);
    const crew = await createCrew(server, { displayName, dayRatePence: size.dayRatePence });
    await requireSuccess(crew.post(`/jobs/${job.id}/applications`, { note }));
    await requireSuccess(production.put(`/crew-list/${crew.userId}`, { note }));
    if (index % 4 === 1) await createHeldPencil(server, { crew, production, job });
    if (index % 4 === 3) await createOfferedPencil(server, { crew, production, job });
    applicants.push(crew);
  }
  return applicants;
}

/** The roles are held, booked, offered and vacant in turn. */
async function createShootRoles({ server, size, production }: Seed, { shoot }: Records) {
  const fillSteps = [createHeldPencil, createPaidBooking, createOfferedPencil, null];
  for (const index of listRowIndexes(size, LIMITS.shootRoleCount - 1)) {
    const role = { ...pickItem(OTHER_ROLES, index), dayRatePence: size.dayRatePence };
    const { roles } = await requireSuccess(production.post(`/shoots/${shoot.id}/roles`, role));
    const job = roles.find(({ grade }: { grade: string }) => grade === role.grade);
    const crew = await createRoleCrew(server, role, buildPersonName(size, index + 5));
    await pickItem(fillSteps, index)?.(server, { crew, production, job });
  }
}

/** Fills the shoot, the list of shoots and the list of colleagues. */
export async function createProductionRows(seed: Seed, records: Records): Promise<void> {
  const { server, size, production } = seed;
  await createShootRoles(seed, records);
  for (const index of listRowIndexes(size)) {
    await createShoot(production, {
      name: buildTitle(size, index),
      dates: [addDays(TODAY, 30 + index)],
      roles: [{ ...pickItem(OTHER_ROLES, index), dayRatePence: size.dayRatePence }],
    });
  }
  for (const index of listRowIndexes(size, MAX_COLLEAGUE_COUNT - EXISTING_COLLEAGUE_COUNT)) {
    await createColleague(server, production, buildPersonName(size, index + 3));
  }
}
