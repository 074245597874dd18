import { beforeAll, describe, expect, onTestFinished, test, vi } from "vitest";

import { buildPencilInput, requireSuccess } from "@dailies/test/fixtures";
import { suspendPerson } from "@dailies/test/moderation";
import type { TestServer } from "@dailies/test/server";
import { sendMessages } from "@dailies/test/threads";

import type { Fixture } from "./fixture";

export function defineRevocationTests(fixture: Fixture): void {
  const { server } = fixture;
  const { crew, production, colleague, applicant, moderator } = fixture.accounts;
  let secondServer: TestServer;

  beforeAll(async () => {
    secondServer = await server.startSecondServer();
  });

  describe.each([
    { cause: "sign-out", status: 401, endAccess: () => colleague.post("/sign-out") },
    { cause: "suspension", status: 403, endAccess: () => suspendPerson(moderator, colleague) },
    { cause: "deletion", status: 401, endAccess: () => colleague.delete("/me") },
    {
      cause: "removal",
      status: 404,
      endAccess: () => production.delete(`/colleagues/${colleague.userId}`),
    },
  ])("a colleague's $cause on one server", ({ status, endAccess }) => {
    test("refuses their next request to another", async () => {
      const client = secondServer.createClient(colleague);
      const threadPath = `/threads/${fixture.thread.id}`;
      await requireSuccess(client.get(threadPath));

      await endAccess();

      expect((await client.get(threadPath)).status).toBe(status);
    });

    test("closes their socket on another before the next message", async () => {
      const socket = await secondServer.connectSocket(colleague);

      await endAccess();
      await sendMessages(server, crew, fixture.thread, "Hello");

      await expect.poll(() => socket.connected).toBe(false);
      expect(socket.listEvents("message:new")).toEqual([]);
    });

    test("stops the company's pushes to their device", async () => {
      await endAccess();
      const earlierPushes = await server.readPushes(colleague.pushToken);

      await requireSuccess(crew.post(`/pencils/${fixture.offeredPencil.id}/accept`));

      expect(await server.readPushes(colleague.pushToken)).toEqual(earlierPushes);
    });
  });

  test("a suspended colleague's data export omits the company's later messages", async () => {
    await suspendPerson(moderator, colleague);
    await sendMessages(server, crew, fixture.thread, "Sent after the suspension");

    const dataExport = await requireSuccess(colleague.get("/me/export"));

    expect(JSON.stringify(dataExport)).not.toContain("Sent after the suspension");
  });

  test("a sign-out during a socket's handshake closes the socket", async () => {
    const { findActor } = server.auth;
    const spy = vi.spyOn(server.auth, "findActor").mockImplementationOnce(async (headers) => {
      const actor = await findActor(headers);
      await requireSuccess(crew.post("/sign-out"));
      return actor;
    });
    onTestFinished(() => spy.mockRestore());

    const socket = await server.connectSocket(crew);

    await expect.poll(() => socket.connected).toBe(false);
  });

  test.each([
    { cause: "is suspended", hideCrew: () => suspendPerson(moderator, applicant) },
    { cause: "deletes their account", hideCrew: () => applicant.delete("/me") },
    { cause: "blocks the company", hideCrew: () => applicant.put(`/blocks/${fixture.company.id}`) },
  ])("no list shows the availability of a pencilled applicant who $cause", async ({ hideCrew }) => {
    const jobPath = `/jobs/${fixture.job.id}`;
    const paths = [
      "/crew",
      `/crew/${applicant.userId}`,
      `${jobPath}/suggested-crew`,
      `${jobPath}/applications`,
    ];
    async function listPathsShowingApplicant() {
      const responses = await Promise.all(paths.map((path) => production.get(path)));
      return paths.filter((_, index) =>
        JSON.stringify(responses[index]).includes(applicant.userId),
      );
    }
    await requireSuccess(production.post("/pencils", buildPencilInput(fixture.job, applicant)));
    expect(await listPathsShowingApplicant()).toEqual(paths);

    await hideCrew();

    expect(await listPathsShowingApplicant()).toEqual([]);
  });
}
