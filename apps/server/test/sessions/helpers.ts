import { createHash, randomBytes, randomUUID } from "node:crypto";

import type { TestServer } from "@dailies/test/server";

export function createEmail(): string {
  return `sam-${randomUUID()}@example.com`;
}

export function createIncorrectCode(code: string): string {
  return code === "000000" ? "000001" : "000000";
}

export async function readLatestCode(server: TestServer, email: string): Promise<string> {
  const mails = await server.readMail(email);
  const codeMail = mails.findLast(({ subject }) => /^\d{6} /.test(subject))!;
  return /^\d{6}$/m.exec(codeMail.text)![0];
}

export async function requestBrowserCode(server: TestServer, email = createEmail()) {
  await server.anonymous.post("/sign-in/codes", { email });
  return { email, code: await readLatestCode(server, email) };
}

/** Generates a PKCE pair as the app does, and returns a client for its hosted page. */
export function createHostedPage(server: TestServer, redirectUri = "dailies://sign-in") {
  const verifier = randomBytes(32).toString("base64url");
  const challenge = createHash("sha256").update(verifier).digest("base64url");
  const query = new URLSearchParams({ challenge, redirect_uri: redirectUri });
  const url = `${server.url}/sign-in/app?${query}`;
  const submitForm = (fields: Record<string, string>) =>
    fetch(url, { method: "POST", body: new URLSearchParams(fields), redirect: "manual" });
  return { url, verifier, challenge, submitForm };
}

export async function requestAppCode(server: TestServer, email = createEmail()) {
  const page = createHostedPage(server);
  await page.submitForm({ intent: "send", email });
  return { ...page, email, code: await readLatestCode(server, email) };
}

export function runConcurrently<Result>(count: number, run: (index: number) => Promise<Result>) {
  return Promise.all(Array.from({ length: count }, (_, index) => run(index)));
}
