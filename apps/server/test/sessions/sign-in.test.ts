import { afterAll, afterEach, describe, expect, test, vi } from "vitest";

import { grantStaffAccess } from "@dailies/db/queries/staff-access";
import { createLogger } from "@dailies/logger/logger";
import { createApiClient } from "@dailies/test/api-client";
import { startTestServer } from "@dailies/test/server";

import {
  createEmail,
  createHostedPage,
  createIncorrectCode,
  readLatestCode,
  requestAppCode,
  requestBrowserCode,
  runConcurrently,
} from "./helpers";

const sendMail = vi.fn(async () => {});
const server = await startTestServer({ mailer: { sendMail }, logger: createLogger("silent") });
afterAll(() => server.stop());
afterEach(() => vi.useRealTimers());

const signInBrowser = (email: string, code: string) =>
  server.anonymous.post("/sign-in/browser", { email, code });
const signInApp = (verifier: string, code: string) =>
  server.anonymous.post("/sign-in/app", { verifier, code });

describe("website", () => {
  test("a mailed code sets an HttpOnly cookie that authenticates", async () => {
    const { email, code } = await requestBrowserCode(server);
    const setCookie = (await signInBrowser(email, code)).headers.get("set-cookie")!;
    const browser = createApiClient(server.url, { cookie: setCookie.split(";")[0]! });

    expect(setCookie).toContain("HttpOnly; SameSite=Lax");
    expect((await browser.get("/me")).body).toMatchObject({ email, role: null });
  });

  test("a mixed-case address and a code with spaces reach the existing account", async () => {
    const { userId } = await server.signIn("sam@example.com");
    await server.anonymous.post("/sign-in/codes", { email: "Sam@Example.com " });
    const code = await readLatestCode(server, "sam@example.com");

    const response = await signInBrowser(" SAM@example.com", ` ${code.replace(/^.../, "$& ")} `);
    expect(response.body).toMatchObject({ userId, account: { id: userId } });
  });

  test("an address that was made staff before it had an account signs in", async () => {
    const email = createEmail();
    await grantStaffAccess(server.context.db, email, server.clock.now());
    const { code } = await requestBrowserCode(server, email);

    expect((await signInBrowser(email, code)).body).toMatchObject({ account: { isStaff: true } });
  });

  test.each(["", "sam", "sam\0@example.com", "a@example.com\r\nBcc: b@example.com"])(
    "the address %j is refused by field",
    async (email) => {
      const response = await server.anonymous.post("/sign-in/codes", { email });
      expect(response.body.fields.email).toBe("Enter an e-mail address such as sam@example.com.");
    },
  );
});

describe("codes", () => {
  test("concurrent uses of one code start one session", async () => {
    const { email, code } = await requestBrowserCode(server);
    const responses = await runConcurrently(4, () => signInBrowser(email, code));
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400, 400, 400]);
  });

  test.each([
    { elapsedMinutes: 9, expectedStatus: 200 },
    { elapsedMinutes: 10, expectedStatus: 400 },
  ])("after $elapsedMinutes minutes the status is $expectedStatus", async (row) => {
    const { email, code } = await requestBrowserCode(server);
    vi.setSystemTime(Date.now() + row.elapsedMinutes * 60_000);
    expect((await signInBrowser(email, code)).status).toBe(row.expectedStatus);
  });

  test.each([
    { failureCount: 4, expectedStatus: 200 },
    { failureCount: 5, expectedStatus: 400 },
  ])("after $failureCount incorrect codes the status is $expectedStatus", async (row) => {
    const { email, code } = await requestBrowserCode(server);
    await runConcurrently(row.failureCount, () => signInBrowser(email, createIncorrectCode(code)));
    expect((await signInBrowser(email, code)).status).toBe(row.expectedStatus);
  });

  test("only five of twenty concurrent attempts are compared", async () => {
    const { email, code } = await requestBrowserCode(server);
    const responses = await runConcurrently(20, () =>
      signInBrowser(email, createIncorrectCode(code)),
    );
    expect(responses.filter(({ body }) => body.code === "code_incorrect")).toHaveLength(5);
  });

  test("a new code invalidates the previous one", async () => {
    const { email, code } = await requestBrowserCode(server);
    const { code: newCode } = await requestBrowserCode(server, email);

    expect((await signInBrowser(email, code)).status).toBe(400);
    expect((await signInBrowser(email, newCode)).status).toBe(200);
  });

  test("neither the verification table nor the task queue holds the code", async () => {
    const { code } = await requestBrowserCode(server);
    const verifications = await server.query("select value from verifications");
    const tasks = await server.query(
      "select data from pgboss.job where name = 'send-sign-in-code'",
    );

    for (const rows of [verifications, tasks]) {
      expect(rows).not.toEqual([]);
      expect(JSON.stringify(rows)).not.toMatch(new RegExp(`\\b${code}\\b`));
    }
  });
});

describe("mail", () => {
  test("has no link for a scanner to open", async () => {
    const { email } = await requestBrowserCode(server);
    const [mail] = await server.readMail(email);
    expect(mail!.html + mail!.text).not.toMatch(/href=|:\/\//);
  });

  test("is sent once after the mail server recovers", async () => {
    const email = createEmail();
    sendMail.mockRejectedValueOnce(new Error("ECONNREFUSED"));

    expect((await server.anonymous.post("/sign-in/codes", { email })).status).toBe(200);
    await expect.poll(() => server.readMail(email)).toHaveLength(1);
    expect((await signInBrowser(email, await readLatestCode(server, email))).status).toBe(200);
  });
});

describe("app", () => {
  test("the page redirects with the code, which the app exchanges for a token", async () => {
    const { email, code, verifier, submitForm } = await requestAppCode(server);
    const redirect = await submitForm({ intent: "verify", email, code: `${code} ` });
    const exchange = await signInApp(verifier, code);

    expect(redirect.headers.get("location")).toBe(`dailies://sign-in?code=${code}`);
    expect((await server.createClient(exchange.body).get("/me")).body.email).toBe(email);
  });

  test("neither the page nor the exchange sets a cookie", async () => {
    const { email, code, verifier, submitForm } = await requestAppCode(server);
    const redirect = await submitForm({ intent: "verify", email, code });
    const exchange = await signInApp(verifier, code);
    expect([redirect, exchange].flatMap(({ headers }) => headers.getSetCookie())).toEqual([]);
  });

  test("a double submission of the page redirects both times", async () => {
    const { email, code, submitForm } = await requestAppCode(server);
    const responses = await runConcurrently(2, () => submitForm({ intent: "verify", email, code }));
    expect(responses.map(({ status }) => status)).toEqual([303, 303]);
  });

  test("a deep link that is delivered twice starts one session", async () => {
    const { code, verifier } = await requestAppCode(server);
    const responses = await runConcurrently(2, () => signInApp(verifier, code));
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400]);
  });

  test("the code is refused on every route without its verifier", async () => {
    const { email, code, challenge, verifier } = await requestAppCode(server);

    expect((await signInBrowser(email, code)).status).toBe(400);
    expect((await signInApp(challenge, code)).status).toBe(400);
    expect((await signInApp(verifier, code)).status).toBe(200);
  });

  test("a later request cannot rebind the code to another verifier", async () => {
    const { email, code } = await requestAppCode(server);
    const { verifier } = await requestAppCode(server, email);
    expect((await signInApp(verifier, code)).status).toBe(400);
  });

  test("incorrect codes on the page count towards the five attempts", async () => {
    const { email, code, verifier, submitForm } = await requestAppCode(server);
    await runConcurrently(5, () =>
      submitForm({ intent: "verify", email, code: createIncorrectCode(code) }),
    );
    expect((await signInApp(verifier, code)).body.code).toBe("code_exhausted");
  });

  test("a corrected address replaces the first one", async () => {
    const { verifier, submitForm } = await requestAppCode(server);
    const email = createEmail();
    await submitForm({ intent: "send", email });

    const { body } = await signInApp(verifier, await readLatestCode(server, email));
    expect((await server.createClient(body).get("/me")).body.email).toBe(email);
  });

  test("the page keeps an invalid address, escaped", async () => {
    const response = await createHostedPage(server).submitForm({ intent: "send", email: '"><b>' });

    expect(response.status).toBe(400);
    expect(await response.text()).toContain('value="&quot;&gt;&lt;b&gt;"');
  });

  test("the page refuses a link without a challenge", async () => {
    const response = await fetch(`${server.url}/sign-in/app?redirect_uri=dailies://sign-in`);
    expect(response.status).toBe(400);
  });
});
