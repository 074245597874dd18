import { afterAll, describe, expect, onTestFinished, test } from "vitest";

import { SERVER_TIME_HEADER } from "@dailies/api/http";
import { createLogger } from "@dailies/logger/logger";
import { LIMITS } from "@dailies/rules/limits";
import { COMPANY_INPUT, createCrew, createProduction } from "@dailies/test/fixtures";
import { startTestServer } from "@dailies/test/server";

const logLines: string[] = [];
const server = await startTestServer({
  logger: createLogger("info", { write: (line) => logLines.push(line) }),
});
afterAll(() => server.stop());

const production = await createProduction(server);

function putRawCompany(body: RequestInit["body"]) {
  return fetch(`${server.url}/api/v1/company`, {
    method: "PUT",
    headers: { authorization: `Bearer ${production.token}`, "content-type": "application/json" },
    body,
    duplex: "half",
  });
}

function createUpload(byteCount: number): FormData {
  const form = new FormData();
  form.set("file", new Blob([new Uint8Array(byteCount)]));
  return form;
}

function readRequestLog({ headers }: { headers: Headers }): string {
  return logLines.filter((line) => line.includes(headers.get("x-request-id")!)).join("");
}

describe("authentication", () => {
  test("a missing session is refused before the input is validated", async () => {
    expect(await server.anonymous.put("/company", {})).toMatchObject({
      status: 401,
      body: { code: "unauthenticated" },
    });
  });

  test("a suspended account is refused", async () => {
    const user = await server.signIn();
    await server.query("update users set suspended_at = now() where id = $1", [user.userId]);
    expect(await user.post("/jobs", {})).toMatchObject({
      status: 403,
      body: { code: "suspended" },
    });
  });
});

describe("input", () => {
  test.each([
    ["dates=2027-03-03", ["2027-03-03"]],
    ["dates[]=2027-03-03", ["2027-03-03"]],
    ["dates=2027-03-03&dates=2027-03-04", ["2027-03-03", "2027-03-04"]],
  ])("the query %s is read as an array", async (query, expectedDates) => {
    await createCrew(server, { payoutsEnabled: false });
    const { body } = await production.get(`/crew?${query}`);
    expect(body.items[0].availability.map((day: any) => day.date)).toEqual(expectedDates);
  });

  test("a number in a query is coerced", async () => {
    expect((await production.get("/jobs?limit=5")).status).toBe(200);
  });

  test("an absent body is read as an empty object", async () => {
    expect((await production.patch("/me")).status).toBe(200);
  });

  test("invalid input is reported field by field", async () => {
    expect(await production.put("/company", { name: " " })).toMatchObject({
      status: 400,
      body: {
        code: "invalid_input",
        message: "Company name is required.",
        fields: {
          name: "Company name is required.",
          billingAddress: "Billing address is required.",
        },
      },
    });
  });

  test("a rule without its own message names the field", async () => {
    const { body } = await production.get(`/crew?cursor=${"x".repeat(201)}`);
    expect(body.message).toBe("Cursor is over the limit of 200.");
  });

  test("malformed JSON is refused", async () => {
    const response = await putRawCompany("{");
    expect(await response.json()).toMatchObject({ code: "malformed_request" });
  });
});

describe("body limits", () => {
  const oversizedJson = JSON.stringify({ name: "x".repeat(LIMITS.jsonBodyBytes) });

  test("oversized JSON is refused with its limit", async () => {
    const response = await putRawCompany(oversizedJson);
    expect(response.status).toBe(413);
    expect(await response.text()).toContain("256 KB");
  });

  test("oversized JSON without a Content-Length is refused", async () => {
    expect((await putRawCompany(new Blob([oversizedJson]).stream())).status).toBe(413);
  });

  test("a route that takes no file limits a form as it does JSON", async () => {
    expect((await production.put("/company", createUpload(LIMITS.jsonBodyBytes))).status).toBe(413);
  });
});

describe("responses", () => {
  test("an unknown API route is a JSON 404", async () => {
    expect(await production.get("/unknown")).toMatchObject({
      status: 404,
      body: { code: "not_found" },
    });
  });

  test.each(["/me", "/unknown", "/api/health"])("%s has the standard headers", async (path) => {
    const { headers } = await production.get(path);
    expect(Object.fromEntries(headers)).toMatchObject({
      "cache-control": "no-store",
      "x-request-id": expect.any(String),
      [SERVER_TIME_HEADER]: expect.stringMatching(/^2027-02-15T/),
    });
  });
});

describe("a failed query", () => {
  async function sendFailingWrite() {
    await server.query("alter table companies add constraint always_fails check (false) not valid");
    onTestFinished(async () => {
      await server.query("alter table companies drop constraint always_fails");
    });
    return production.put("/company", COMPANY_INPUT);
  }

  test("reveals nothing to the client", async () => {
    const { status, body } = await sendFailingWrite();
    expect(status).toBe(500);
    expect(body).toEqual({
      code: "internal_error",
      message: "Something went wrong on our side. Please try again.",
    });
  });

  test("is logged with its cause and without its bound values", async () => {
    const log = readRequestLog(await sendFailingWrite());
    expect(log).toContain("always_fails");
    expect(log).not.toContain(COMPANY_INPUT.billingAddress);
  });
});

test("a request is logged by route pattern, without its URL", async () => {
  const log = readRequestLog(await production.get(`/crew/${production.userId}`));
  expect(log).toContain('"route":"/api/v1/crew/{userId}"');
  expect(log).not.toContain(production.userId);
});
