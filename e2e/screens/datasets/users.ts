import { LIMITS } from "@dailies/rules/limits";
import { createColleague, createInvitation } from "@dailies/test/colleagues";
import { createCrew, createProduction, createStaff, requireSuccess } from "@dailies/test/fixtures";
import { suspendPerson } from "@dailies/test/moderation";
import type { TestServer, TestUser } from "@dailies/test/server";

import { buildCompanyName, buildPersonName, listRowIndexes, type Size } from "./sizes";

export type Users = Awaited<ReturnType<typeof createUsers>>;

/** What each step of a dataset works with. */
export interface Seed extends Users {
  server: TestServer;
  size: Size;
}

export function buildKit(size: Size) {
  return listRowIndexes(size, LIMITS.kitItemCount).map((index) => ({
    name: size.extendName(`Lens case ${index + 1}`),
    dailyHirePence: 25_00,
  }));
}

async function createUserWithoutSetup(server: TestServer, role: string): Promise<TestUser> {
  const user = await server.signIn();
  await requireSuccess(user.patch("/me", { role }));
  return user;
}

/** Creates the accounts of a new installation, which have no records. */
export async function createNewUsers(server: TestServer) {
  return {
    crew: await createCrew(server, { payoutsEnabled: false }),
    production: await createProduction(server),
    staff: await createStaff(server),
  };
}

export async function createUsers(server: TestServer, size: Size) {
  const staff = await createStaff(server);
  const production = await createProduction(server, { name: buildCompanyName(size, 0) });
  const invitee = await server.signIn();
  await createInvitation(production, invitee);
  const suspended = await createProduction(server, { name: buildCompanyName(size, 2) });
  await suspendPerson(staff, suspended);

  return {
    staff,
    production,
    invitee,
    suspended,
    crew: await createCrew(server, {
      displayName: buildPersonName(size, 0),
      dayRatePence: size.dayRatePence,
      kit: buildKit(size),
    }),
    colleague: await createColleague(server, production, buildPersonName(size, 2)),
    withoutRole: await server.signIn(),
    crewWithoutProfile: await createUserWithoutSetup(server, "crew"),
    productionWithoutCompany: await createUserWithoutSetup(server, "production"),
  };
}
