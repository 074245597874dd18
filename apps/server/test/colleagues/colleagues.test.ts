import { afterAll, describe, expect, test } from "vitest";

import { createColleague, createInvitation } from "@dailies/test/colleagues";
import {
  COMPANY_INPUT,
  createCrew,
  createHeldPencil,
  createJob,
  createOfferedPencil,
  createPaidBooking,
  createProduction,
  listNotifications,
  requireSuccess,
} from "@dailies/test/fixtures";
import { startTestServer, type TestUser } from "@dailies/test/server";
import { sendMessages, createThread, listMessageTexts } from "@dailies/test/threads";

const server = await startTestServer();
afterAll(() => server.stop());

async function createCompany() {
  const owner = await createProduction(server);
  return { owner, colleague: await createColleague(server, owner) };
}

async function createInvitedUser() {
  const owner = await createProduction(server);
  const invitee = await server.signIn();
  return { owner, invitee, invitation: await createInvitation(owner, invitee) };
}

function acceptInvitation(user: TestUser, invitation: { id: string }) {
  return user.post(`/invitations/${invitation.id}/accept`, { name: "Asha Rao" });
}

describe("invitations", () => {
  test("someone who signs up after the invitation joins with no company setup", async () => {
    const owner = await createProduction(server);
    await owner.post("/colleagues/invitations", { email: " New.Starter@Example.com " });
    const invitee = await server.signIn("new.starter@example.com");
    const { items } = await requireSuccess(invitee.get("/invitations"));
    expect((await acceptInvitation(invitee, items[0])).body).toMatchObject({
      role: "production",
      isSetupComplete: true,
      company: { name: "Northlight" },
    });
  });

  test("the mail's only link holds no credential", async () => {
    const { invitee } = await createInvitedUser();
    await server.drainTasks();
    const [mail] = await server.readMail(invitee.email);
    expect(mail?.text.match(/http\S+/g)).toEqual([`${server.url}/colleagues`]);
  });

  test("the response is the same whether or not the address has an account", async () => {
    const owner = await createProduction(server);
    const known = await createInvitation(
      owner,
      await createCrew(server, { payoutsEnabled: false }),
    );
    const unknown = await createInvitation(owner, { email: "nobody@example.com" });
    const { id, email, expiresAt } = unknown;
    expect({ ...known, id, email, expiresAt }).toEqual(unknown);
  });

  test("inviting an address again keeps one invitation", async () => {
    const { owner, invitee } = await createInvitedUser();
    await createInvitation(owner, invitee);
    expect((await owner.get("/colleagues")).body.invitations).toHaveLength(1);
  });

  test("only the invited address can accept", async () => {
    const { invitation } = await createInvitedUser();
    expect((await acceptInvitation(await server.signIn(), invitation)).status).toBe(404);
  });

  test("a revoked invitation cannot be accepted", async () => {
    const { owner, invitee, invitation } = await createInvitedUser();
    await owner.delete(`/colleagues/invitations/${invitation.id}`);
    expect((await acceptInvitation(invitee, invitation)).status).toBe(404);
  });

  test("another company cannot revoke it", async () => {
    const { invitation } = await createInvitedUser();
    const otherOwner = await createProduction(server);
    expect((await otherOwner.delete(`/colleagues/invitations/${invitation.id}`)).status).toBe(404);
  });

  test("declining ends the invitation", async () => {
    const { owner, invitee, invitation } = await createInvitedUser();
    await invitee.post(`/invitations/${invitation.id}/decline`);
    expect((await owner.get("/colleagues")).body.invitations).toEqual([]);
  });

  test("crew cannot accept", async () => {
    const crew = await createCrew(server, { payoutsEnabled: false });
    const invitation = await createInvitation(await createProduction(server), crew);
    expect((await acceptInvitation(crew, invitation)).body.code).toBe("role_chosen");
  });

  test("a member of another company must leave it first", async () => {
    const invitee = await createProduction(server);
    const invitation = await createInvitation(await createProduction(server), invitee);
    expect((await acceptInvitation(invitee, invitation)).body.code).toBe("already_in_company");
  });
});

describe("a colleague", () => {
  test("reads the company's threads", async () => {
    const { owner, colleague } = await createCompany();
    const { crew, thread } = await createThread(server, { production: owner });
    await sendMessages(server, crew, thread, "I have my own van.");
    expect(await listMessageTexts(colleague, thread)).toEqual(["I have my own van."]);
  });

  test("reads the company's invoices", async () => {
    const { owner, colleague } = await createCompany();
    await createPaidBooking(server, { production: owner });
    expect((await colleague.get("/invoices")).body.items).toHaveLength(2);
  });

  test("is named in the history of what they did", async () => {
    const { owner, colleague } = await createCompany();
    const { pencil } = await createOfferedPencil(server, { production: owner });
    await colleague.post(`/pencils/${pencil.id}/release`);
    expect((await owner.get(`/pencils/${pencil.id}`)).body.history).toMatchObject([
      { type: "pencil.offer", actorName: "Northlight" },
      { type: "pencil.release", actorName: "Asha Rao" },
    ]);
  });

  test("is the crew member's contact after paying", async () => {
    const { colleague } = await createCompany();
    const { crew, booking } = await createPaidBooking(server, { production: colleague });
    expect((await crew.get(`/bookings/${booking.id}`)).body.contact.email).toBe(colleague.email);
  });

  test("cannot do what only the owner may", async () => {
    const { owner, colleague } = await createCompany();
    const responses = [
      await colleague.put("/company", COMPANY_INPUT),
      await colleague.post("/colleagues/invitations", { email: "friend@example.com" }),
      await colleague.delete(`/colleagues/${owner.userId}`),
    ];
    expect(responses.map(({ status }) => status)).toEqual([403, 403, 403]);
  });
});

describe("removal", () => {
  test("ends access to a job that the colleague posted", async () => {
    const { owner, colleague } = await createCompany();
    const job = await createJob(colleague);
    await owner.delete(`/colleagues/${colleague.userId}`);
    expect((await colleague.get(`/jobs/${job.id}`)).status).toBe(404);
  });

  test("closes the colleague's sockets", async () => {
    const { owner, colleague } = await createCompany();
    const socket = await server.connectSocket(colleague);
    await owner.delete(`/colleagues/${colleague.userId}`);
    await expect.poll(() => socket.connected).toBe(false);
  });

  test("leaves the colleague no notification of earlier or later work", async () => {
    const { owner, colleague } = await createCompany();
    const { crew, pencil } = await createHeldPencil(server, { production: owner });
    await owner.delete(`/colleagues/${colleague.userId}`);
    await requireSuccess(crew.post(`/pencils/${pencil.id}/decline`));
    expect(await listNotifications(server, colleague)).toMatchObject([
      { type: "colleague_removed" },
    ]);
  });

  test("makes the owner the contact for the colleague's bookings", async () => {
    const { owner, colleague } = await createCompany();
    const { crew, booking } = await createPaidBooking(server, { production: colleague });
    await owner.delete(`/colleagues/${colleague.userId}`);
    expect((await crew.get(`/bookings/${booking.id}`)).body.contact.email).toBe(owner.email);
  });

  test("is refused for a member of another company", async () => {
    const { colleague } = await createCompany();
    const otherOwner = await createProduction(server);
    expect((await otherOwner.delete(`/colleagues/${colleague.userId}`)).status).toBe(404);
  });
});

describe("leaving", () => {
  test("an owner who leaves transfers ownership", async () => {
    const { owner, colleague } = await createCompany();
    await owner.post("/company/leave");
    expect((await colleague.get("/colleagues")).body.members).toMatchObject([
      { userId: colleague.userId, isOwner: true },
    ]);
  });

  test("the last two members cannot both leave an open job behind", async () => {
    const { owner, colleague } = await createCompany();
    await createJob(owner);
    const responses = await Promise.all([
      owner.post("/company/leave"),
      colleague.post("/company/leave"),
    ]);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  test("the last member's leaving ends the company's invitations", async () => {
    const { owner, invitee } = await createInvitedUser();
    await requireSuccess(owner.post("/company/leave"));
    expect((await invitee.get("/invitations")).body.items).toEqual([]);
  });
});

test("an invitation cannot be accepted once it has expired", async () => {
  const { invitee, invitation } = await createInvitedUser();
  await server.setClock(invitation.expiresAt, { runDueWork: false });
  expect((await acceptInvitation(invitee, invitation)).status).toBe(404);
});
