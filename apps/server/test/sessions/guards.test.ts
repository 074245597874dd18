import { afterAll, describe, expect, onTestFinished, test } from "vitest";

import { createLogger } from "@dailies/logger/logger";
import { createApiClient } from "@dailies/test/api-client";
import { createTestDatabase } from "@dailies/test/database";
import { startTestServer } from "@dailies/test/server";

import { isAppRedirectUri } from "../../src/guards/guards";
import { createPostgresRateLimiter } from "../../src/guards/rate-limiter";
import { RATE_LIMITS, type RateLimit } from "../../src/guards/rate-limits";
import {
  createEmail,
  createHostedPage,
  readLatestCode,
  requestBrowserCode,
  runConcurrently,
} from "./helpers";

/** Appears only in header and query values. No request is sent to it. */
const OTHER_ORIGIN = "https://other.example";

const database = await createTestDatabase();
const createLimiter = () => createPostgresRateLimiter(database.url, "key", createLogger("error"));
const rateLimiter = createLimiter();
const server = await startTestServer({
  database,
  guards: { rateLimiter, trustedProxyCount: 1, isRedirectAllowed: isAppRedirectUri },
});
afterAll(async () => {
  await rateLimiter.close();
  await server.stop();
});

/** Uses a separate limiter instance, as another server on the same database would. */
async function exhaustLimit(limit: RateLimit, subject: string) {
  const otherLimiter = createLimiter();
  onTestFinished(() => otherLimiter.close());
  await otherLimiter.consume(limit, subject, limit.max);
}

function createProxiedClient(forwardedFor: string) {
  return createApiClient(server.url, { "x-forwarded-for": forwardedFor });
}

function requestCodeFrom(forwardedFor: string, email = createEmail()) {
  return createProxiedClient(forwardedFor).post("/sign-in/codes", { email });
}

describe("sign-in limits", () => {
  test("the eleventh code for one address is refused, naming the limit", async () => {
    const email = createEmail();
    const responses = await runConcurrently(11, (index) =>
      requestCodeFrom(`192.0.2.${index}`, email),
    );

    expect(responses.filter(({ status }) => status !== 200)).toMatchObject([
      {
        status: 429,
        body: { message: expect.stringContaining("10 sign-in codes for one address") },
      },
    ]);
  });

  test("the hosted page shows the limit", async () => {
    const email = createEmail();
    await exhaustLimit(RATE_LIMITS.codesPerEmail, email);
    const response = await createHostedPage(server).submitForm({ intent: "send", email });

    expect(response.status).toBe(429);
    expect(await response.text()).toContain("The limit is 10 sign-in codes");
  });

  test("thirty people behind one office address all sign in", async () => {
    const officeAddress = "198.51.100.1";
    const emails = Array.from({ length: 30 }, createEmail);
    await Promise.all(emails.map((email) => requestCodeFrom(officeAddress, email)));

    const office = createProxiedClient(officeAddress);
    for (const email of emails) {
      const code = await readLatestCode(server, email);
      expect((await office.post("/sign-in/browser", { email, code })).status).toBe(200);
    }
  });

  test("the client address is the one that the trusted proxy appended", async () => {
    await exhaustLimit(RATE_LIMITS.codesPerNetwork, "203.0.113.1");

    expect((await requestCodeFrom("203.0.113.2, 203.0.113.1")).status).toBe(429);
    expect((await requestCodeFrom("203.0.113.1, 203.0.113.2")).status).toBe(200);
  });

  test("an IPv6 /64 prefix counts as one client", async () => {
    await exhaustLimit(RATE_LIMITS.codesPerNetwork, "2001:db8:0:1::");

    expect((await requestCodeFrom("2001:db8:0:1::5")).status).toBe(429);
    expect((await requestCodeFrom("2001:db8:0:2::5")).status).toBe(200);
  });

  test("attempts are limited per client address", async () => {
    await exhaustLimit(RATE_LIMITS.attemptsPerNetwork, "203.0.113.3");
    const input = await requestBrowserCode(server);
    const response = await createProxiedClient("203.0.113.3").post("/sign-in/browser", input);
    expect(response.status).toBe(429);
  });
});

describe("procedure limits", () => {
  test.each([
    ["post", "/jobs", RATE_LIMITS.jobs],
    ["post", "/pencils", RATE_LIMITS.pencils],
    ["get", "/crew", RATE_LIMITS.searches],
    ["get", "/invoices/export", RATE_LIMITS.documentDownloads],
    ["post", "/bookings/1/cancellation", RATE_LIMITS.cancellations],
  ] as const)("%s %s is limited per user", async (method, path, limit) => {
    const [limitedUser, otherUser] = [await server.signIn(), await server.signIn()];
    await exhaustLimit(limit, limitedUser.userId);

    expect(await limitedUser[method](path)).toMatchObject({
      status: 429,
      body: { code: "rate_limited", message: expect.stringContaining(limit.label) },
    });
    expect((await otherUser[method](path)).status).not.toBe(429);
  });
});

describe("CSRF check", () => {
  test.each([OTHER_ORIGIN, "null"])("refuses a cookie write from origin %s", async (origin) => {
    const { cookie } = await server.signIn();
    const response = await createApiClient(server.url, { cookie, origin }).post("/sign-out");
    expect(response).toMatchObject({ status: 403, body: { code: "cross_origin" } });
  });

  test("accepts a cookie write from the website", async () => {
    const { cookie } = await server.signIn();
    const browser = createApiClient(server.url, { cookie, origin: server.url });
    expect((await browser.post("/sign-out")).status).toBe(200);
  });

  test("refuses a sign-in from another origin", async () => {
    const input = await requestBrowserCode(server);
    const browser = createApiClient(server.url, { origin: OTHER_ORIGIN });
    expect((await browser.post("/sign-in/browser", input)).status).toBe(403);
  });
});

describe("socket origin check", () => {
  test("refuses a cookie from another origin", async () => {
    const { cookie } = await server.signIn();
    const connection = server.connectSocket({ headers: { cookie, origin: OTHER_ORIGIN } });
    await expect(connection).rejects.toMatchObject({ data: { code: "unauthenticated" } });
  });

  test("accepts a cookie from the website", async () => {
    const { cookie } = await server.signIn();
    const socket = await server.connectSocket({ headers: { cookie, origin: server.url } });
    expect(socket.connected).toBe(true);
  });

  test("accepts a bearer token from any origin", async () => {
    const { token } = await server.signIn();
    const socket = await server.connectSocket({ token, headers: { origin: OTHER_ORIGIN } });
    expect(socket.connected).toBe(true);
  });
});

describe("browser policies", () => {
  test.each(["http://localhost:8081/sign-in", "dailies://sign-in.other.example", OTHER_ORIGIN])(
    "the hosted page refuses the redirect address %s",
    async (redirectUri) => {
      const { url, submitForm } = createHostedPage(server, redirectUri);

      expect((await fetch(url)).status).toBe(400);
      expect((await submitForm({ intent: "send", email: createEmail() })).status).toBe(400);
    },
  );

  test("no other origin can read the API", async () => {
    const browser = createApiClient(server.url, { origin: "http://localhost:8081" });
    expect((await browser.get("/me")).headers.has("access-control-allow-origin")).toBe(false);
  });

  test.each(["/api/health", "/me", "/unknown"])("%s has the security headers", async (path) => {
    const { headers } = await server.anonymous.get(path);

    expect(headers.get("content-security-policy")).toContain("script-src 'self';");
    expect(headers.get("x-content-type-options")).toBe("nosniff");
  });

  test("the hosted page permits no script and no framing", async () => {
    const { headers } = await fetch(createHostedPage(server).url);
    expect(headers.get("content-security-policy")).toMatch(/script-src 'none'.*ancestors 'none'/);
  });
});
