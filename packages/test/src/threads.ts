import { randomUUID } from "node:crypto";

import { createOfferedPencil, requireSuccess, type ScenarioOptions } from "./fixtures";
import type { TestServer, TestUser } from "./server";

export function openThread(user: TestUser, { job, crew }: { job: { id: string }; crew: TestUser }) {
  return requireSuccess(user.post("/threads", { jobId: job.id, crewUserId: crew.userId }));
}

/** Creates an offered pencil and its empty thread. */
export async function createThread(server: TestServer, options?: ScenarioOptions) {
  const scenario = await createOfferedPencil(server, options);
  return { ...scenario, thread: await openThread(scenario.production, scenario) };
}

export function buildMessageInput(thread: { id: string }, text: string) {
  return { threadId: thread.id, clientId: randomUUID(), text };
}

/** Sends each of `texts` from a new socket of `user`, and returns the last acknowledgement. */
export async function sendMessages(
  server: TestServer,
  user: TestUser,
  thread: { id: string },
  ...texts: string[]
) {
  const socket = await server.connectSocket(user);
  const acknowledgements = await Promise.all(
    texts.map((text) => socket.emitWithAck("message:send", buildMessageInput(thread, text))),
  );
  socket.disconnect();
  return acknowledgements.at(-1);
}

/** Returns the texts of the thread's latest 100 messages, oldest first. */
export async function listMessageTexts(user: TestUser, thread: { id: string }): Promise<string[]> {
  const { items } = await requireSuccess(user.get(`/threads/${thread.id}/messages?limit=100`));
  return items.map((message: { text: string }) => message.text).reverse();
}
