import { afterAll, describe, expect, onTestFinished, test } from "vitest";

import {
  completeProviderPage,
  createOpenCheckout,
  createPaidBooking,
} from "@dailies/test/fixtures";
import { refundBooking } from "@dailies/test/refunds";
import { startTestServer } from "@dailies/test/server";
import {
  buildMessageInput,
  createThread,
  listMessageTexts,
  openThread,
  sendMessages,
} from "@dailies/test/threads";

const server = await startTestServer();
afterAll(() => server.stop());

const CONTACT_TEXT = "Call me on 07700 900123";
const MASKED_TEXT = "Call me on [hidden until booked]";
const NUMBERED_TEXTS = Array.from({ length: 20 }, (_, index) => `Message ${index + 1}`);

describe("sending", () => {
  test("messages sent without waiting for acknowledgements keep their order", async () => {
    const { crew, production, thread } = await createThread(server);
    await sendMessages(server, crew, thread, ...NUMBERED_TEXTS);
    expect(await listMessageTexts(production, thread)).toEqual(NUMBERED_TEXTS);
  });

  test("a resend after a lost acknowledgement returns the one stored message", async () => {
    const { crew, production, thread } = await createThread(server);
    const socket = await server.connectSocket(crew);
    const input = buildMessageInput(thread, "Hello");

    const first = await socket.emitWithAck("message:send", input);
    const second = await socket.emitWithAck("message:send", input);

    expect(second).toEqual(first);
    expect(await listMessageTexts(production, thread)).toEqual(["Hello"]);
    expect((await production.get("/threads/unread")).body.unreadCount).toBe(1);
  });

  test("the two sides may use the same clientId", async () => {
    const { crew, production, thread } = await createThread(server);
    const input = buildMessageInput(thread, "Hello");
    for (const user of [crew, production]) {
      await (await server.connectSocket(user)).emitWithAck("message:send", input);
    }
    expect(await listMessageTexts(crew, thread)).toEqual(["Hello", "Hello"]);
  });

  test("text is stored as typed", async () => {
    const { crew, thread } = await createThread(server);
    const text = "Siân & Łukasz O'Neill\n<b>=1+1</b> 🎬";
    await sendMessages(server, crew, thread, text);
    expect(await listMessageTexts(crew, thread)).toEqual([text]);
  });

  test.each([
    ["blank text", " ", "A message is required."],
    ["4,001 characters", "a".repeat(4001), "A message can be at most 4,000 characters."],
    ["a NUL byte", "a\0b", "A message contains a hidden control character. Please retype it."],
  ])("refuses %s", async (_name, text, message) => {
    const { crew, thread } = await createThread(server);
    expect(await sendMessages(server, crew, thread, text)).toMatchObject({
      ok: false,
      status: 400,
      error: { message },
    });
  });

  test("refuses a payload that is not an object", async () => {
    const socket = await server.connectSocket(await server.signIn());
    expect(await socket.emitWithAck("message:send", null)).toMatchObject({ status: 400 });
  });
});

describe("two servers", () => {
  async function connectAcrossServers() {
    const second = await server.startSecondServer();
    onTestFinished(second.stop);
    const scenario = await createThread(server);
    return {
      ...scenario,
      second,
      crewSocket: await server.connectSocket(scenario.crew),
      productionSocket: await second.connectSocket(scenario.production),
    };
  }

  test("concurrent messages from both sides get one sequence without gaps", async () => {
    const { thread, crewSocket, productionSocket } = await connectAcrossServers();
    const sockets = [crewSocket, productionSocket];

    for (const text of NUMBERED_TEXTS) {
      for (const socket of sockets) socket.emit("message:send", buildMessageInput(thread, text));
    }

    const expectedSequences = Array.from({ length: 40 }, (_, index) => index + 1);
    for (const socket of sockets) {
      await expect
        .poll(() =>
          socket
            .listEvents("message:new")
            .map((message) => message.sequence)
            .sort((a, b) => a - b),
        )
        .toEqual(expectedSequences);
    }
  });

  test("one message sent to both servers at once is stored once", async () => {
    const { crew, thread, second, crewSocket } = await connectAcrossServers();
    const sockets = [crewSocket, await second.connectSocket(crew)];
    const input = buildMessageInput(thread, "Hello");

    const results = await Promise.all(
      sockets.map((socket) => socket.emitWithAck("message:send", input)),
    );

    expect(results.map((result) => result.message.sequence)).toEqual([1, 1]);
  });

  test("a message larger than a NOTIFY payload reaches the other server", async () => {
    const { thread, crewSocket, productionSocket } = await connectAcrossServers();
    const { message } = await crewSocket.emitWithAck(
      "message:send",
      buildMessageInput(thread, "界".repeat(4000)),
    );
    await expect.poll(() => productionSocket.listEvents("message:new")).toEqual([message]);
  });
});

describe("masking", () => {
  test("a phone number is masked before it is stored or emitted", async () => {
    const { crew, production, thread } = await createThread(server);
    const socket = await server.connectSocket(production);

    await sendMessages(server, crew, thread, CONTACT_TEXT);

    await expect
      .poll(() => socket.listEvents("message:new"))
      .toMatchObject([{ text: MASKED_TEXT, isMasked: true }]);
    expect(
      await server.query("select text from messages where thread_id = $1", [thread.id]),
    ).toEqual([{ text: MASKED_TEXT }]);
  });

  describe("a clientId that holds contact details", () => {
    async function sendWithContactClientId() {
      const scenario = await createThread(server);
      const crewSocket = await server.connectSocket(scenario.crew);
      const productionSocket = await server.connectSocket(scenario.production);
      const input = { ...buildMessageInput(scenario.thread, "Hello"), clientId: CONTACT_TEXT };
      const { message } = await crewSocket.emitWithAck("message:send", input);
      return { ...scenario, crewSocket, productionSocket, message };
    }

    test("is not emitted to the other side", async () => {
      const { productionSocket, message } = await sendWithContactClientId();
      await expect
        .poll(() => productionSocket.listEvents("message:new"))
        .toEqual([{ ...message, clientId: message.id }]);
    });

    test("is not listed for the other side", async () => {
      const { production, thread, message } = await sendWithContactClientId();
      const { body } = await production.get(`/threads/${thread.id}/messages`);
      expect(body.items).toMatchObject([{ clientId: message.id }]);
    });

    test("is not in the other side's data export", async () => {
      const { production, message } = await sendWithContactClientId();
      const { body } = await production.get("/me/export");
      expect(body.threads).toMatchObject([{ messages: [{ clientId: message.id }] }]);
    });

    test("is returned to its sender, whose outbox matches by it", async () => {
      const { crew, crewSocket, thread } = await sendWithContactClientId();
      const expected = [{ clientId: CONTACT_TEXT }];
      await expect.poll(() => crewSocket.listEvents("message:new")).toMatchObject(expected);
      expect((await crew.get(`/threads/${thread.id}/messages`)).body.items).toMatchObject(expected);
    });
  });

  test("payment unmasks only later messages", async () => {
    const scenario = await createOpenCheckout(server);
    const thread = await openThread(scenario.crew, scenario);

    await sendMessages(server, scenario.crew, thread, CONTACT_TEXT);
    await completeProviderPage(server, scenario.checkout.url);
    await sendMessages(server, scenario.crew, thread, CONTACT_TEXT);

    expect(await listMessageTexts(scenario.production, thread)).toEqual([
      MASKED_TEXT,
      CONTACT_TEXT,
    ]);
  });

  test("a paid booking unmasks the pair's threads of other jobs", async () => {
    const { crew, production } = await createPaidBooking(server);
    const { thread } = await createThread(server, {
      crew,
      production,
      jobInput: { dates: ["2027-04-01"] },
    });
    expect((await sendMessages(server, crew, thread, CONTACT_TEXT)).message.text).toBe(
      CONTACT_TEXT,
    );
  });

  test("a refund masks later messages again", async () => {
    const scenario = await createPaidBooking(server);
    const thread = await openThread(scenario.crew, scenario);
    await refundBooking(server, scenario.booking);
    expect((await sendMessages(server, scenario.crew, thread, CONTACT_TEXT)).message.text).toBe(
      MASKED_TEXT,
    );
  });

  test("a paid booking with another company unmasks nothing", async () => {
    const { crew } = await createPaidBooking(server);
    const { thread } = await createThread(server, { crew, jobInput: { dates: ["2027-04-01"] } });
    expect((await sendMessages(server, crew, thread, CONTACT_TEXT)).message.text).toBe(MASKED_TEXT);
  });
});

describe("reading", () => {
  test("thread:join acknowledges the latest sequence number", async () => {
    const { crew, production, thread } = await createThread(server);
    await sendMessages(server, crew, thread, "One", "Two");
    const socket = await server.connectSocket(production);
    expect(await socket.emitWithAck("thread:join", { threadId: thread.id })).toEqual({
      ok: true,
      lastSequence: 2,
    });
  });

  test("history pages neither skip nor repeat when a message arrives between them", async () => {
    const { crew, thread } = await createThread(server);
    const path = `/threads/${thread.id}/messages?limit=2`;
    await sendMessages(server, crew, thread, "One", "Two", "Three");

    const first = (await crew.get(path)).body;
    await sendMessages(server, crew, thread, "Four");
    const second = (await crew.get(`${path}&cursor=${first.nextCursor}`)).body;

    expect(first.items).toMatchObject([{ text: "Three" }, { text: "Two" }]);
    expect(second).toMatchObject({ items: [{ text: "One" }], nextCursor: null });
  });

  test("the inbox pages through threads with messages, latest message first", async () => {
    const { crew, thread: older } = await createThread(server);
    const { thread: newer } = await createThread(server, { crew });
    await createThread(server, { crew });
    await sendMessages(server, crew, newer, "First");
    await sendMessages(server, crew, older, "Second");

    const first = (await crew.get("/threads?limit=1")).body;
    const second = (await crew.get(`/threads?limit=1&cursor=${first.nextCursor}`)).body;

    expect(first.items).toMatchObject([{ id: older.id, lastMessage: { text: "Second" } }]);
    expect(second).toMatchObject({ items: [{ id: newer.id }], nextCursor: null });
  });

  test("a thread holds its pencil, booking and history", async () => {
    const scenario = await createPaidBooking(server);
    expect(await openThread(scenario.production, scenario)).toMatchObject({
      pencils: [{ id: scenario.pencil.id, status: "booked" }],
      bookings: [{ id: scenario.booking.id, contact: { email: scenario.crew.email } }],
      history: scenario.booking.history,
    });
  });

  test("a thread omits other crew's pencils on its job", async () => {
    const { production, job } = await createThread(server);
    const { thread, pencil } = await createThread(server, { production, job });
    expect(thread.pencils).toMatchObject([{ id: pencil.id }]);
  });
});
