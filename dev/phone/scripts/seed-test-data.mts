import { createBookedShoot, sendCallSheet } from "@dailies/test/call-sheets";
import { createColleague, createInvitation } from "@dailies/test/colleagues";
import {
  createCrew,
  createHeldPencil,
  createJob,
  createOfferedPencil,
  createPaidBooking,
  createProduction,
  createStaff,
  requireSuccess,
} from "@dailies/test/fixtures";
import { suspendPerson } from "@dailies/test/moderation";
import { createReview, CREDIT_INPUT } from "@dailies/test/reviews";
import { TEST_START_TIME, type TestServer } from "@dailies/test/server";
import { createRoleHold, createShoot } from "@dailies/test/shoots";
import { openThread, sendMessages } from "@dailies/test/threads";

import type { TestData } from "../test/support/test-data";

async function createUserWithoutSetup(server: TestServer, role: string): Promise<string> {
  const user = await server.signIn();
  await requireSuccess(user.patch("/me", { role }));
  return user.token;
}

async function createReviewedBooking(server: TestServer) {
  await server.setClock("2027-02-08T09:00:00Z");
  const scenario = await createPaidBooking(server, {
    crew: await createCrew(server, { displayName: "Dana Whitlock" }),
    jobInput: { title: "Charity appeal", dates: ["2027-02-10"] },
  });
  await server.setClock(TEST_START_TIME);
  await createReview(scenario.crew, scenario.booking, { text: "Wrapped on time." });
  return scenario;
}

export async function seedTestData(server: TestServer): Promise<TestData> {
  const reviewed = await createReviewedBooking(server);
  const crew = await createCrew(server);
  const production = await createProduction(server);
  const defineScenario = (title: string, dates: string[]) => ({
    crew,
    production,
    jobInput: { title, dates },
  });

  const shoot = await createShoot(production);
  await createRoleHold(server, production, shoot.roles[1], "Niamh O'Neill");
  const openJob = await createJob(production, { title: "Drama pick-ups", dates: ["2027-03-22"] });
  const offered = await createOfferedPencil(server, defineScenario("Music video", ["2027-03-09"]));
  const held = await createHeldPencil(
    server,
    defineScenario("Brand film", ["2027-03-11", "2027-03-12"]),
  );
  const paid = await createPaidBooking(server, defineScenario("Studio shoot", ["2027-03-15"]));
  const thread = await openThread(production, held);
  await sendMessages(server, production, thread, "Call time is 07:30.");
  await requireSuccess(
    production.post(`/bookings/${paid.booking.id}/cancellation`, {
      reason: "The shoot has moved.",
    }),
  );
  await requireSuccess(crew.post("/profile/credits", CREDIT_INPUT));
  const bookedShoot = await createBookedShoot(server, {
    crew: await createCrew(server, { displayName: "Siân Rees" }),
  });
  const callSheetId = await sendCallSheet(bookedShoot);
  const invitee = await server.signIn();
  await createInvitation(production, invitee);
  const suspended = await createProduction(server, { name: "Shortcut Studios" });
  await suspendPerson(await createStaff(server), suspended);
  await server.drainTasks();

  return {
    serverUrl: server.url,
    tokens: {
      crew: crew.token,
      production: production.token,
      reviewingProduction: reviewed.production.token,
      iosCrew: (await createCrew(server, { displayName: "Callum Reid" })).token,
      androidCrew: (await createCrew(server, { displayName: "Priya Nair" })).token,
      callSheetCrew: bookedShoot.crew.token,
      callSheetColleague: (await createColleague(server, bookedShoot.production)).token,
      invitee: invitee.token,
      suspended: suspended.token,
      withoutRole: (await server.signIn()).token,
      crewWithoutProfile: await createUserWithoutSetup(server, "crew"),
      productionWithoutCompany: await createUserWithoutSetup(server, "production"),
    },
    ids: {
      crewUser: crew.userId,
      callSheet: callSheetId,
      callSheetShoot: bookedShoot.shoot.id,
      openJob: openJob.id,
      shoot: shoot.id,
      offeredPencil: offered.pencil.id,
      heldPencil: held.pencil.id,
      paidBooking: paid.booking.id,
      endedBooking: reviewed.booking.id,
      reviewedCompany: reviewed.job.company.id,
      paidCheckout: paid.checkout.id,
      invoice: paid.booking.invoices[0].id,
      thread: thread.id,
      emptyThread: (await openThread(production, offered)).id,
    },
  };
}
