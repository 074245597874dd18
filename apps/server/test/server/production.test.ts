import { randomBytes } from "node:crypto";
import { once } from "node:events";
import { readdir, readFile, rm } from "node:fs/promises";
import { request } from "node:http";
import { join } from "node:path";

import { Client } from "pg";
import { afterAll, describe, expect, test } from "vitest";

import { addDays, toIsoDate } from "@dailies/rules/dates";
import { createApiClient } from "@dailies/test/api-client";
import { createUnmigratedDatabase } from "@dailies/test/database";
import { COMPANY_INPUT, JOB_INPUT, PROFILE_INPUT, requireSuccess } from "@dailies/test/fixtures";
import { startSmtpListener } from "@dailies/test/smtp-listener";
import { connectSocket } from "@dailies/test/socket";
import { buildMessageInput } from "@dailies/test/threads";

import { readFixture } from "../calendar/helpers";
import { ASSET_SOURCE, buildServer, INDEX_HTML, runCommand, spawnServer } from "./built-server";

const { rootDirectory, bundleDirectory } = await buildServer();
const database = await createUnmigratedDatabase();
const smtp = await startSmtpListener();
const environment = {
  DATABASE_URL: database.url,
  DATABASE_POOL_SIZE: "4",
  PUBLIC_URL: "https://dailies.example",
  APP_SECRET: randomBytes(32).toString("base64"),
  SMTP_URL: smtp.url,
  MAIL_FROM: "Dailies <bookings@dailies.example>",
  OPERATOR_NAME: "Dailies Ltd",
  OPERATOR_ADDRESS: "1 Example Street",
  OPERATOR_EMAIL: "help@dailies.example",
};
const [server, secondServer] = await Promise.all([
  spawnServer(bundleDirectory, environment),
  spawnServer(bundleDirectory, environment),
]);
const api = createApiClient(server.url);
const sqlClient = new Client(database.url);
await sqlClient.connect();

afterAll(async () => {
  await Promise.all([server.stop(), secondServer.stop(), sqlClient.end()]);
  await Promise.all([smtp.stop(), database.drop(), rm(rootDirectory, { recursive: true })]);
});

function runBundle(fileName: string, args: string[], overrides: NodeJS.ProcessEnv = {}) {
  return runCommand(process.execPath, [join(bundleDirectory, fileName), ...args], {
    env: { ...environment, ...overrides },
  });
}

describe("start-up", () => {
  test("two servers that start together on an empty database both become healthy", async () => {
    for (const { url } of [server, secondServer]) {
      expect((await api.get(`${url}/api/health`)).status).toBe(200);
    }
  });

  test("a weak secret stops the server and is named", async () => {
    await expect(runBundle("main.js", [], { APP_SECRET: "weak" })).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining("APP_SECRET must be"),
    });
  });
});

describe("development tooling", () => {
  test.each(["/dev/sessions", "/dev/clock", "/dev/provider/complete"])(
    "POST %s does not exist",
    async (path) => {
      expect((await api.post(path, { email: "sian@example.com" })).status).toBe(404);
    },
  );

  test.each(["/dev", "/dev/mail", "/dev/provider/payments"])(
    "GET %s is only the website",
    async (path) => {
      expect((await api.get(server.url + path)).body).toBe(INDEX_HTML);
    },
  );

  test("the bundle holds no module from dev/", async () => {
    const modulePaths: string[] = [];
    for (const fileName of await readdir(bundleDirectory)) {
      const source = await readFile(join(bundleDirectory, fileName), "utf8");
      modulePaths.push(...(source.match(/(?<=^\/\/(#region)? )\S+\.ts$/gm) ?? []));
    }
    expect(modulePaths).toContain("src/main.ts");
    expect(modulePaths.filter((path) => /\.\.\/(dev|packages\/test)\//.test(path))).toEqual([]);
  });
});

describe("website", () => {
  test("a deep link gets the single-page app, which is always revalidated", async () => {
    const { body, headers } = await api.get(`${server.url}/jobs/42`);
    expect(body).toBe(INDEX_HTML);
    expect(headers.get("cache-control")).toBe("no-cache");
  });

  test("a hashed asset is immutable", async () => {
    const { headers } = await api.get(`${server.url}/assets/app.js`);
    expect(headers.get("cache-control")).toContain("immutable");
  });

  test("a precompressed asset is served to a client that accepts it", async () => {
    const response = await fetch(`${server.url}/assets/app.js`, {
      headers: { "accept-encoding": "br" },
    });
    expect(response.headers.get("content-encoding")).toBe("br");
    expect(await response.text()).toBe(ASSET_SOURCE);
  });

  test("a missing asset is a 404", async () => {
    expect((await api.get(`${server.url}/assets/missing.js`)).status).toBe(404);
  });
});

describe("metrics", () => {
  test("are served on their own port", async () => {
    await api.get("/me");
    const { body } = await api.get(`${server.metricsUrl}/metrics`);
    expect(body).toContain('_count{method="GET",route="/api/v1/me",status="401"} 1');
  });

  test("are not served on the public port", async () => {
    expect((await api.get(`${server.url}/metrics`)).body).toBe(INDEX_HTML);
  });
});

describe("staff command", () => {
  async function listStaffEmails(): Promise<string[]> {
    const { rows } = await sqlClient.query("select email from users where is_staff");
    return rows.map((row) => row.email);
  }

  test("add grants access to an address that has never signed in", async () => {
    await runBundle("staff-command.js", ["add", "First@Example.com"]);
    expect(await listStaffEmails()).toContain("first@example.com");
  });

  test("remove revokes access", async () => {
    await runBundle("staff-command.js", ["add", "former-staff@example.com"]);
    await runBundle("staff-command.js", ["remove", "former-staff@example.com"]);
    expect(await listStaffEmails()).not.toContain("former-staff@example.com");
  });

  test("remove fails for an address that is not staff", async () => {
    await expect(runBundle("staff-command.js", ["remove", "typo@example.com"])).rejects.toThrow(
      "is not staff",
    );
  });
});

test("a sign-in code is delivered over SMTP", async () => {
  await api.post("/sign-in/codes", { email: "tom@example.com" });
  await expect.poll(() => smtp.listMessages("tom@example.com")).toHaveLength(1);
});

async function signUp(email: string, role: string) {
  await api.post("/sign-in/codes", { email });
  await expect.poll(() => smtp.listMessages(email)).toHaveLength(1);
  const code = /^Subject: (\d{6})/m.exec(smtp.listMessages(email)[0]!)![1];
  const { body, headers } = await api.post("/sign-in/browser", { email, code });
  const sessionHeaders = {
    cookie: headers.getSetCookie()[0]!.replace(/;.*/, ""),
    origin: environment.PUBLIC_URL,
  };
  const client = createApiClient(server.url, sessionHeaders);
  await client.patch("/me", { role });
  return { ...client, userId: body.userId, headers: sessionHeaders };
}

test("two users on two server processes chat with each other", async () => {
  const crew = await signUp("crew@example.com", "crew");
  const production = await signUp("production@example.com", "production");
  await crew.put("/profile", PROFILE_INPUT);
  await production.put("/company", COMPANY_INPUT);
  // The built server uses the system clock.
  const dates = [addDays(toIsoDate(Date.now()), 7)];
  const job = await requireSuccess(production.post("/jobs", { ...JOB_INPUT, dates }));
  const { body: thread } = await production.post("/threads", {
    jobId: job.id,
    crewUserId: crew.userId,
  });
  const crewSocket = await connectSocket(server.url, crew);
  const productionSocket = await connectSocket(secondServer.url, production);

  crewSocket.emit("message:send", buildMessageInput(thread, "What time is call?"));
  await expect
    .poll(() => productionSocket.listEvents("message:new"))
    .toMatchObject([{ text: "What time is call?" }]);
  productionSocket.emit("message:send", buildMessageInput(thread, "07:30"));

  await expect
    .poll(() => crewSocket.listEvents("message:new"))
    .toMatchObject([{ text: "What time is call?" }, { text: "07:30" }]);
});

test("the bundled parser command reads a calendar file", async () => {
  const crew = await signUp("importer@example.com", "crew");
  const body = new FormData();
  body.set("file", new File([readFixture("outlook")], "outlook.ics"));

  const response = await crew.post("/calendar/imports", body);

  expect(response).toMatchObject({ status: 200, body: { unreadableEventCount: 0 } });
});

test("SIGTERM lets a request in flight finish", async () => {
  const pendingRequest = request(`${secondServer.url}/api/v1/sign-in/codes`, {
    method: "POST",
    headers: { "content-type": "application/json", expect: "100-continue" },
  });
  await once(pendingRequest, "continue");

  const exitCode = secondServer.stop();
  await expect
    .poll(() =>
      fetch(secondServer.url).then(
        () => "open",
        () => "closed",
      ),
    )
    .toBe("closed");
  pendingRequest.end(JSON.stringify({ email: "late@example.com" }));
  const [response] = await once(pendingRequest, "response");

  expect(response.statusCode).toBeLessThan(300);
  expect(await exitCode).toBe(0);
});
