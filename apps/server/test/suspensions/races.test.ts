import { afterAll, describe, expect, test } from "vitest";

import { applyToJob } from "@dailies/core/applications/apply";
import { inviteColleague } from "@dailies/core/colleagues/invite";
import type { ActorContext } from "@dailies/core/context";
import { updateJob } from "@dailies/core/jobs/save";
import { saveProfile } from "@dailies/core/profiles/profile";
import { createColleague } from "@dailies/test/colleagues";
import {
  completeProviderPage,
  createCrew,
  createJob,
  createOpenCheckout,
  createProduction,
  createStaff,
  JOB_INPUT,
  PROFILE_INPUT,
  requireSuccess,
} from "@dailies/test/fixtures";
import { suspendPerson } from "@dailies/test/moderation";
import { startTestServer, type TestUser } from "@dailies/test/server";

const FORBIDDEN = { status: 403 };
const OPEN_JOB = { ...JOB_INPUT, status: "open" } as const;

let beforeCapture: (() => Promise<unknown>) | undefined;

const server = await startTestServer({
  wrapPaymentProvider: (provider) => ({
    ...provider,
    async capturePayment(paymentId) {
      await beforeCapture?.();
      return provider.capturePayment(paymentId);
    },
  }),
});
afterAll(() => server.stop());

const staff = await createStaff(server);

/** Returns the context of a request by `user` that has just passed authentication. */
async function authenticateUser({ token }: TestUser): Promise<ActorContext> {
  const actor = await server.auth.findActor(new Headers({ authorization: `Bearer ${token}` }));
  return { ...server.context, actor: actor! };
}

describe("a request that was authenticated before its user's suspension", () => {
  async function authenticateThenSuspend(user: TestUser): Promise<ActorContext> {
    const context = await authenticateUser(user);
    await suspendPerson(staff, user);
    return context;
  }

  test("cannot apply to a job", async () => {
    const job = await createJob(await createProduction(server));
    const context = await authenticateThenSuspend(await createCrew(server));

    await expect(applyToJob(context, { id: job.id, note: null })).rejects.toMatchObject(FORBIDDEN);
  });

  test("cannot create a listed profile", async () => {
    const crew = await server.signIn();
    await requireSuccess(crew.patch("/me", { role: "crew" }));
    const context = await authenticateThenSuspend(crew);

    await expect(saveProfile(context, PROFILE_INPUT)).rejects.toMatchObject(FORBIDDEN);
  });

  test("cannot publish a draft job", async () => {
    const production = await createProduction(server);
    const { id } = await createJob(production, { status: "draft" });
    const context = await authenticateThenSuspend(production);

    await expect(updateJob(context, { ...OPEN_JOB, id })).rejects.toMatchObject(FORBIDDEN);
  });

  test("cannot invite a colleague", async () => {
    const context = await authenticateThenSuspend(await createProduction(server));

    await expect(inviteColleague(context, "sam@example.com")).rejects.toMatchObject(FORBIDDEN);
  });
});

test("a request that was authenticated before its user left the company cannot publish a job", async () => {
  const production = await createProduction(server);
  const { id } = await createJob(production, { status: "draft" });
  const context = await authenticateUser(production);
  await requireSuccess(production.post("/company/leave"));

  await expect(updateJob(context, { ...OPEN_JOB, id })).rejects.toMatchObject(FORBIDDEN);
});

test("the last active member cannot leave an open job to a suspended colleague", async () => {
  const owner = await createProduction(server);
  await createJob(owner);
  await suspendPerson(staff, await createColleague(server, owner));

  expect((await owner.post("/company/leave")).body.code).toBe("company_has_work");
});

describe("a capture that is refused", () => {
  test.each([
    ["crew", "declined"],
    ["production", "released"],
  ] as const)("after the %s was suspended leaves the pencil %s", async (side, expectedStatus) => {
    const scenario = await createOpenCheckout(server);
    beforeCapture = () => suspendPerson(staff, scenario[side]);

    await completeProviderPage(server, scenario.checkout.url, { card: "capture_refused" });

    const [pencil] = await server.query("select status from pencils where id = $1", [
      scenario.pencil.id,
    ]);
    expect(pencil.status).toBe(expectedStatus);
  });
});
