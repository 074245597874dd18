import { expect, test } from "vitest";

import { createLogger, type Logger } from "../src/logger";

function captureLine(log: (logger: Logger) => void): string {
  let output = "";
  log(createLogger("info", { write: (line) => (output += line) }));
  return output;
}

const uniqueViolation = Object.assign(new Error('duplicate key violates "users_phone"'), {
  code: "23505",
  detail: "Key (phone)=(07700900123) already exists.",
});
const queryError = Object.assign(
  new Error("Failed query: insert into users\nparams: 07700900123,\n    at 10 Downing Street", {
    cause: uniqueViolation,
  }),
  { params: ["07700900123"] },
);

test("a failed query is logged without its SQL or bound values", () => {
  const line = captureLine((logger) => logger.error(queryError));
  expect(line).not.toMatch(/insert into|07700900123|Downing/);
});

test("a failed query is logged with its SQLSTATE and stack frames", () => {
  const { err } = JSON.parse(captureLine((logger) => logger.error(queryError)));
  expect(err).toMatchObject({
    stack: expect.stringContaining("logger.test.ts"),
    cause: { code: "23505" },
  });
});

test("a data exception is logged without the rejected value", () => {
  const err = Object.assign(new Error('invalid input syntax: "SL0 0NH"'), { code: "22P02" });
  expect(captureLine((logger) => logger.error({ err }, "Request failed"))).not.toContain("SL0");
});

test("an SMTP rejection is logged without the recipient", () => {
  const line = captureLine((logger) => logger.error(new Error("550 <sian@example.com> unknown")));
  expect(JSON.parse(line).err.message).toBe("550 <[Redacted]> unknown");
});

test("sensitive properties are redacted", () => {
  const line = captureLine((logger) => logger.info({ token: "abc", user: { phone: "077" } }));
  expect(JSON.parse(line)).toMatchObject({ token: "[Redacted]", user: { phone: "[Redacted]" } });
});
