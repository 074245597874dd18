import { readFileSync } from "node:fs";

import { expect, test } from "vitest";

import { Config } from "../src/config";
import { parseEnvironment } from "../src/environment";

const VALID_ENVIRONMENT = {
  DATABASE_URL: "postgres://dailies@db/dailies",
  PUBLIC_URL: "https://dailies.example/",
  APP_SECRET: "x8PqT2mVb7KcR4nW9sLdF6hJ3gYzA5uE",
  SMTP_URL: "smtp://mail:25",
  MAIL_FROM: "Dailies <bookings@dailies.example>",
  OPERATOR_NAME: "Dailies Ltd",
  OPERATOR_ADDRESS: "1 Example Street",
  OPERATOR_EMAIL: "help@dailies.example",
};

function parseConfig(overrides: NodeJS.ProcessEnv = {}) {
  return parseEnvironment(Config, { ...VALID_ENVIRONMENT, ...overrides });
}

test("PUBLIC_URL loses its trailing slash", () => {
  expect(parseConfig().PUBLIC_URL).toBe("https://dailies.example");
});

test("an empty variable takes its default", () => {
  expect(parseConfig({ PORT: "" }).PORT).toBe(3000);
});

test.each(Object.keys(VALID_ENVIRONMENT))("a missing %s is refused by name", (name) => {
  expect(() => parseConfig({ [name]: undefined })).toThrow(name);
});

test.each([
  ["APP_SECRET", "x8PqT2mVb7KcR4nW"],
  ["APP_SECRET", "abc".repeat(20)],
  ["APP_SECRET", "change-me-before-going-live-0123456789"],
  ["DATABASE_URL", "mysql://db/dailies"],
  ["DATABASE_POOL_SIZE", "1"],
  ["PORT", "70000"],
  ["PUBLIC_URL", "dailies.example"],
  ["PUBLIC_URL", "https://dailies.example/app"],
])("%s=%s is refused by name", (name, value) => {
  expect(() => parseConfig({ [name]: value })).toThrow(`${name} must`);
});

test(".env.example lists every variable", () => {
  const example = readFileSync(new URL("../../../.env.example", import.meta.url), "utf8");
  expect(Object.keys(Config.shape).filter((name) => !example.includes(`${name}=`))).toEqual([]);
});
