import { randomUUID } from "node:crypto";

import { requireSuccess } from "@dailies/test/fixtures";
import type { TestServer, TestUser } from "@dailies/test/server";

/** Registers a device in the session of `user` and returns its token. */
export async function registerDevice(user: TestUser, pushToken = `fcm:${randomUUID()}`) {
  await requireSuccess(user.put("/alert-prefs", { enabled: true, pushToken }));
  return pushToken;
}

export async function readMatchingMail(server: TestServer, user: TestUser, subjectPart: string) {
  return (await server.readMail(user.email)).filter((mail) => mail.subject.includes(subjectPart));
}

export async function readPushTitles(server: TestServer, token: string) {
  return (await server.readPushes(token)).map((push) => push.title);
}
