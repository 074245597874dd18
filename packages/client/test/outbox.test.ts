import { InfiniteQueryObserver } from "@tanstack/react-query";
import { afterEach, beforeEach, describe, expect, onTestFinished, test, vi } from "vitest";

import { createInMemoryChat } from "../../../dev/phone/src/in-memory/chat";
import { createClient } from "../src/client";
import type { KeyValueStore } from "../src/key-value-store";
import type { LiveTransport } from "../src/live/transport";
import { receiveMessage } from "../src/threads/cache";
import { createOutbox, RETRY_DELAY_MS } from "../src/threads/outbox";
import { getMessagesQuery } from "../src/threads/queries";
import { createThreadStorage } from "../src/threads/storage";

const THREAD_ID = "0194f0a0-0000-7000-8000-000000000001";
const USER_ID = "tom";
const TEXTS = ["One", "Two", "Three"];
const REFUSAL = { ok: false, status: 429, error: { code: "rate_limited", message: "Too many." } };

function createFixture() {
  const chat = createInMemoryChat(USER_ID);
  const values = new Map<string, string>();
  const store: KeyValueStore = {
    get: (key) => values.get(key) ?? null,
    set: (key, value) => values.set(key, value),
    delete: (key) => values.delete(key),
    // Real stores do not list keys in insertion order.
    listKeys: () => [...values.keys()].reverse(),
  };

  /** Starts a client on the shared store, like a new tab or a restarted app. */
  async function startApp(userId = USER_ID) {
    const send = vi.fn<LiveTransport["send"]>();
    const fetch = vi.fn(async () =>
      Response.json({ items: chat.listMessages().reverse(), nextCursor: null }),
    );
    const client = createClient({
      baseUrl: "http://dailies.test",
      fetch,
      onUnauthorized: vi.fn(),
      openLiveTransport(options) {
        const transport = chat.openTransport(options);
        return { ...transport, send: send.mockImplementation(transport.send) };
      },
    });
    const outbox = createOutbox(client, createThreadStorage(store, userId));
    const stop = outbox.start();
    const history = new InfiniteQueryObserver(
      client.queryClient,
      getMessagesQuery(client, THREAD_ID),
    );
    history.subscribe(() => {});
    client.live.open();
    onTestFinished(client.dispose);
    await runRetries();
    return {
      client,
      outbox,
      send,
      fetch,
      stop,
      enqueueTexts(texts: string[]) {
        for (const text of texts) outbox.enqueue({ threadId: THREAD_ID, clientId: text, text });
      },
      listCachedTexts: () =>
        history
          .getCurrentResult()
          .data?.pages[0]?.items.map(({ text }) => text)
          .reverse(),
    };
  }

  return { chat, startApp, listStoredTexts: () => chat.listMessages().map(({ text }) => text) };
}

function runRetries() {
  return vi.advanceTimersByTimeAsync(RETRY_DELAY_MS);
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

describe("outbox", () => {
  test("messages queued before a restart are sent in order on reconnection", async () => {
    const { chat, startApp, listStoredTexts } = createFixture();
    chat.setConnected(false);
    const killedApp = await startApp();
    killedApp.enqueueTexts(TEXTS);
    killedApp.stop();

    const app = await startApp();
    chat.setConnected(true);
    await vi.advanceTimersByTimeAsync(0);

    expect(listStoredTexts()).toEqual(TEXTS);
    expect(app.outbox.getEntries()).toEqual([]);
  });

  test("a lost acknowledgement causes a resend with the same clientId", async () => {
    const app = await createFixture().startApp();
    app.send.mockRejectedValueOnce(new Error("Acknowledgement timeout"));

    app.enqueueTexts(["One"]);
    await runRetries();

    const expectedCall = ["message:send", { threadId: THREAD_ID, clientId: "One", text: "One" }];
    expect(app.send.mock.calls).toEqual([expectedCall, expectedCall]);
  });

  test("a server fault delays the queue without reordering it", async () => {
    const { startApp, listStoredTexts } = createFixture();
    const app = await startApp();
    app.send.mockResolvedValueOnce({ ...REFUSAL, status: 500 });

    app.enqueueTexts(TEXTS);
    await runRetries();

    expect(listStoredTexts()).toEqual(TEXTS);
  });

  test("a refused message fails while those behind it are sent", async () => {
    const { startApp, listStoredTexts } = createFixture();
    const app = await startApp();
    app.send.mockResolvedValueOnce(REFUSAL);

    app.enqueueTexts(TEXTS);
    await runRetries();

    expect(listStoredTexts()).toEqual(["Two", "Three"]);
    expect(app.outbox.getEntries()).toMatchObject([{ text: "One", failure: "Too many." }]);
  });

  test("two tabs neither lose nor repeat each other's messages", async () => {
    const { chat, startApp, listStoredTexts } = createFixture();
    const [firstTab, secondTab] = [await startApp(), await startApp()];
    chat.setConnected(false);

    firstTab.enqueueTexts(["One"]);
    secondTab.enqueueTexts(["Two"]);
    firstTab.enqueueTexts(["Three"]);
    chat.setConnected(true);
    await runRetries();

    expect(listStoredTexts()).toEqual(TEXTS);
  });

  test("another user on the device neither sees nor sends the queue", async () => {
    const { chat, startApp, listStoredTexts } = createFixture();
    chat.setConnected(false);
    const firstApp = await startApp();
    firstApp.enqueueTexts(TEXTS);
    firstApp.stop();

    const secondApp = await startApp("priya");
    chat.setConnected(true);
    await runRetries();

    expect(secondApp.outbox.getEntries()).toEqual([]);
    expect(listStoredTexts()).toEqual([]);
  });
});

describe("history", () => {
  async function createReaderWithMissedMessages() {
    const { chat, startApp } = createFixture();
    const [reader, sender] = [await startApp("priya"), await startApp()];
    sender.enqueueTexts(TEXTS);
    await runRetries();
    reader.fetch.mockClear();
    return { chat, reader, messages: chat.listMessages() };
  }

  test("consecutive messages are added without a request", async () => {
    const { reader, messages } = await createReaderWithMissedMessages();
    for (const message of messages) receiveMessage(reader.client, message);
    await runRetries();
    expect(reader.listCachedTexts()).toEqual(TEXTS);
    expect(reader.fetch).not.toHaveBeenCalled();
  });

  test("messages that arrive out of order end up in sequence", async () => {
    const { reader, messages } = await createReaderWithMissedMessages();
    for (const message of messages.reverse()) receiveMessage(reader.client, message);
    await runRetries();
    expect(reader.listCachedTexts()).toEqual(TEXTS);
  });

  test("a message that arrives while a gap is being fetched does not hide the gap", async () => {
    const { reader, messages } = await createReaderWithMissedMessages();
    for (const message of messages.slice(1)) receiveMessage(reader.client, message);
    await runRetries();
    expect(reader.listCachedTexts()).toEqual(TEXTS);
  });

  test("a reconnection fetches the missed messages", async () => {
    const { chat, reader } = await createReaderWithMissedMessages();
    chat.setConnected(true);
    await runRetries();
    expect(reader.listCachedTexts()).toEqual(TEXTS);
  });
});
