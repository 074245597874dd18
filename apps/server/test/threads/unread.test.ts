import { afterAll, describe, expect, test } from "vitest";

import { MINUTE_MS } from "@dailies/rules/dates";
import { listNotifications, requireSuccess } from "@dailies/test/fixtures";
import { startTestServer, type TestUser } from "@dailies/test/server";
import { createThread, sendMessages } from "@dailies/test/threads";

import { addColleague, removeColleague } from "./helpers";

const server = await startTestServer();
afterAll(() => server.stop());

async function getUnreadCount(user: TestUser): Promise<number> {
  return (await requireSuccess(user.get("/threads/unread"))).unreadCount;
}

function markRead(user: TestUser, thread: { id: string }, sequence: number) {
  return requireSuccess(user.post(`/threads/${thread.id}/read`, { sequence }));
}

function advanceClock(minuteCount: number) {
  return server.setClock(new Date(server.clock.now().getTime() + minuteCount * MINUTE_MS));
}

function listMessageNotifications(user: TestUser) {
  return listNotifications(server, user, "message_unread");
}

describe("unread counts", () => {
  test("only the other side's messages count", async () => {
    const { crew, production, thread } = await createThread(server);
    await sendMessages(server, crew, thread, "One", "Two");
    await sendMessages(server, production, thread, "Three");
    expect([await getUnreadCount(production), await getUnreadCount(crew)]).toEqual([2, 1]);
  });

  test("messages after the read position stay unread", async () => {
    const { crew, production, thread } = await createThread(server);
    await sendMessages(server, crew, thread, "One", "Two", "Three");
    await markRead(production, thread, 2);
    expect(await getUnreadCount(production)).toBe(1);
  });

  test("the read position never moves back", async () => {
    const { crew, production, thread } = await createThread(server);
    await sendMessages(server, crew, thread, "One", "Two", "Three");
    await markRead(production, thread, 2);
    expect(await markRead(production, thread, 1)).toEqual({ unreadCount: 1 });
  });

  test("each colleague has their own read state", async () => {
    const { crew, production, thread } = await createThread(server);
    const colleague = await addColleague(server, production);
    await sendMessages(server, crew, thread, "Hello");
    await markRead(production, thread, 1);
    expect([await getUnreadCount(production), await getUnreadCount(colleague)]).toEqual([0, 1]);
  });
});

describe("notifications", () => {
  test("a burst yields one notification, built from the stored text", async () => {
    const { crew, production, thread } = await createThread(server);
    await sendMessages(server, crew, thread, "Call 07700 900123", "Two");
    await advanceClock(1);
    await sendMessages(server, crew, thread, "Three");
    await advanceClock(1);

    expect(await listMessageNotifications(production)).toMatchObject([
      {
        title: "New message from Tom Okafor",
        body: "Brand film: Call [hidden until booked]",
        path: `/threads/${thread.id}`,
      },
    ]);
  });

  test("a burst yields one push and one mail", async () => {
    const { crew, production, thread } = await createThread(server);
    await requireSuccess(crew.put("/alert-prefs", { enabled: true, pushToken: "burst-device" }));
    await sendMessages(server, production, thread, "One", "Two", "Three");
    await advanceClock(1);
    await advanceClock(30);

    const expectedTitle = "New message from Northlight";
    const pushes = await server.readPushes("burst-device");
    const mails = await server.readMail(crew.email);
    expect(pushes.filter((push) => push.title === expectedTitle)).toHaveLength(1);
    expect(mails.filter((mail) => mail.subject === expectedTitle)).toHaveLength(1);
  });

  test("the notification does not wait for the scheduled sweep", async () => {
    const { crew, production, thread } = await createThread(server);
    await sendMessages(server, production, thread, "Hello");
    server.clock.setTime(new Date(server.clock.now().getTime() + MINUTE_MS));
    await expect.poll(() => listMessageNotifications(crew), { interval: 500 }).toHaveLength(1);
  });

  test("a message that is read in time yields none", async () => {
    const { crew, production, thread } = await createThread(server);
    await sendMessages(server, crew, thread, "Hello");
    await markRead(production, thread, 1);
    await advanceClock(1);
    expect(await listMessageNotifications(production)).toEqual([]);
  });

  test("reading ends the burst and marks its notification read", async () => {
    const { crew, production, thread } = await createThread(server);
    await sendMessages(server, crew, thread, "One");
    await advanceClock(1);
    await markRead(production, thread, 1);
    await sendMessages(server, crew, thread, "Two");
    await advanceClock(1);
    expect(await listMessageNotifications(production)).toMatchObject([
      { isRead: false },
      { isRead: true },
    ]);
  });

  test("a message after an hour without any starts a new burst", async () => {
    const { crew, production, thread } = await createThread(server);
    await sendMessages(server, crew, thread, "One");
    await advanceClock(61);
    await sendMessages(server, crew, thread, "Two");
    await advanceClock(1);
    expect(await listMessageNotifications(production)).toHaveLength(2);
  });

  test("a colleague removed before it is due gets none", async () => {
    const { crew, production, thread } = await createThread(server);
    const colleague = await addColleague(server, production);
    await sendMessages(server, crew, thread, "Hello");
    await removeColleague(server, colleague);
    await advanceClock(1);
    expect(await listMessageNotifications(colleague)).toEqual([]);
  });
});
