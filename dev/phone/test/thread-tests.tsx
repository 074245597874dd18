import { expect, test } from "@jest/globals";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createInMemoryChat } from "../src/in-memory/chat";
import { openLink, pressButton, renderApp, restartApp } from "./support/render-app";
import { readTestData } from "./support/test-data";
import { createTestDevice } from "./support/test-device";

const { ids, tokens } = readTestData();
const EMPTY_THREAD_PATH = `/threads/${ids.emptyThread}`;

/** The stand-in holds the thread's messages, so it also answers the request for their history. */
function createChatDevice() {
  const chat = createInMemoryChat(ids.crewUser);
  const device = createTestDevice(tokens.crew, {
    openLiveTransport: chat.openTransport,
    fetch: async (request, init) =>
      request.url.includes(`${EMPTY_THREAD_PATH}/messages`)
        ? Response.json({ items: chat.listMessages().reverse(), nextCursor: null })
        : fetch(request, init),
  });
  return { chat, device };
}

async function typeMessage(text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText("Write a message"), text);
}

async function sendMessage(text: string): Promise<void> {
  await typeMessage(text);
  await pressButton("Send");
}

test("the sender is told why a phone number was hidden", async () => {
  renderApp(createChatDevice().device, EMPTY_THREAD_PATH);

  await sendMessage("Call 07700 900123");

  expect(await screen.findByText("Call [hidden until booked]")).toBeTruthy();
  expect(screen.getByText(/We hid a phone number/)).toBeTruthy();
});

test("three messages queued before the app is killed are sent in order from any screen", async () => {
  const { chat, device } = createChatDevice();
  chat.setConnected(false);
  renderApp(device, EMPTY_THREAD_PATH);
  for (const text of ["One", "Two", "Three"]) await sendMessage(text);

  restartApp(device, "/account");
  await screen.findByText("Tom Okafor");
  act(() => chat.setConnected(true));

  await waitFor(() =>
    expect(chat.listMessages().map(({ text }) => text)).toEqual(["One", "Two", "Three"]),
  );
});

test("a draft survives a restart", async () => {
  const { device } = createChatDevice();
  renderApp(device, EMPTY_THREAD_PATH);
  await typeMessage("Half a thought");

  restartApp(device, EMPTY_THREAD_PATH);

  expect(await screen.findByDisplayValue("Half a thought")).toBeTruthy();
});

test("a message over the length limit stays in the composer", async () => {
  renderApp(createChatDevice().device, EMPTY_THREAD_PATH);

  await sendMessage("a".repeat(4001));

  expect(await screen.findByText("A message can be at most 4,000 characters.")).toBeTruthy();
  expect(screen.getByDisplayValue("a".repeat(4001))).toBeTruthy();
});

test("a thread is readable after a restart without a network", async () => {
  const device = createTestDevice(tokens.production);
  renderApp(device, `/threads/${ids.thread}`);
  await screen.findByText("Call time is 07:30.");
  await waitFor(() => {
    expect(device.keyValueStore.get("query-cache")).toContain('"/threads/{id}"');
    expect(device.keyValueStore.get("query-cache")).toContain('"/threads/{id}/messages"');
  });

  restartApp(
    { ...device, fetch: () => Promise.reject(new TypeError("Network request failed")) },
    `/threads/${ids.thread}`,
  );

  expect(await screen.findByText("Call time is 07:30.")).toBeTruthy();
});

test("a link to the open thread returns to its messages", async () => {
  renderApp(createTestDevice(tokens.production), `/threads/${ids.thread}`);
  fireEvent.press(await screen.findByRole("radio", { name: /^(Booking|Pencil|Job)$/ }));
  await waitFor(() => expect(screen.queryByText("Call time is 07:30.")).toBeNull());

  openLink(`/threads/${ids.thread}`);

  expect(await screen.findByText("Call time is 07:30.")).toBeTruthy();
});
