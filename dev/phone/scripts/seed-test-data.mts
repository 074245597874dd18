import {
  createCrew,
  createHeldPencil,
  createJob,
  createOfferedPencil,
  createPaidBooking,
  createProduction,
  requireSuccess,
} from "@dailies/test/fixtures";
import type { TestServer } from "@dailies/test/server";
import { createRoleHold, createShoot } from "@dailies/test/shoots";
import { openThread, sendMessages } from "@dailies/test/threads";

import type { TestData } from "../test/support/test-data";

async function createUserWithoutSetup(server: TestServer, role: string): Promise<string> {
  const user = await server.signIn();
  await requireSuccess(user.patch("/me", { role }));
  return user.token;
}

export async function seedTestData(server: TestServer): Promise<TestData> {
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
  await server.drainTasks();

  return {
    serverUrl: server.url,
    tokens: {
      crew: crew.token,
      production: production.token,
      withoutRole: (await server.signIn()).token,
      crewWithoutProfile: await createUserWithoutSetup(server, "crew"),
      productionWithoutCompany: await createUserWithoutSetup(server, "production"),
    },
    ids: {
      crewUser: crew.userId,
      openJob: openJob.id,
      shoot: shoot.id,
      offeredPencil: offered.pencil.id,
      heldPencil: held.pencil.id,
      paidBooking: paid.booking.id,
      paidCheckout: paid.checkout.id,
      invoice: paid.booking.invoices[0].id,
      thread: thread.id,
      emptyThread: (await openThread(production, offered)).id,
    },
  };
}
