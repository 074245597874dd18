import { randomBytes } from "node:crypto";

import { afterAll, describe, expect, test } from "vitest";

import { Config } from "@dailies/config/config";
import { createCrew, createUnpaidBooking } from "@dailies/test/fixtures";
import { startTestServer } from "@dailies/test/server";

import { requestCheckout } from "./helpers";

const server = await startTestServer({ wrapPaymentProvider: () => null });
afterAll(() => server.stop());

describe("with no provider", async () => {
  const expected = { code: "payments_not_configured", message: "Card payments are not set up" };
  const crew = await createCrew(server, { payoutsEnabled: false });
  const scenario = await createUnpaidBooking(server, { crew });

  test("the booking names the missing provider as its payment problem", () => {
    expect(scenario.booking.paymentProblem).toEqual(expected);
  });

  test("a checkout is refused", async () => {
    expect(await requestCheckout(scenario)).toMatchObject({ status: 409, body: expected });
  });

  test("payout onboarding is refused", async () => {
    expect(await crew.post("/payouts/onboarding")).toMatchObject({ status: 409, body: expected });
  });
});

describe("the PAYMENT_PROVIDER_ variables", () => {
  const secret = randomBytes(32).toString("base64");
  const providerVariables = {
    PAYMENT_PROVIDER_URL: "https://bridge.example",
    PAYMENT_PROVIDER_API_KEY: secret,
    PAYMENT_PROVIDER_CALLBACK_SECRET: `whsec_${secret}`,
  };

  function listInvalidVariables(variables: object) {
    const { error } = Config.safeParse({
      DATABASE_URL: "postgres://127.0.0.1/dailies",
      PUBLIC_URL: "https://dailies.example",
      APP_SECRET: secret,
      SMTP_URL: "smtp://127.0.0.1",
      MAIL_FROM: "hello@dailies.example",
      OPERATOR_NAME: "Dailies Ltd",
      OPERATOR_ADDRESS: "1 Example Street",
      OPERATOR_EMAIL: "help@dailies.example",
      ...variables,
    });
    return error?.issues.flatMap((issue) => issue.path) ?? [];
  }

  test("can all be unset", () => {
    expect(listInvalidVariables({})).toEqual([]);
  });

  test("can all be set", () => {
    expect(listInvalidVariables(providerVariables)).toEqual([]);
  });

  test.each(Object.keys(providerVariables))("cannot omit only %s", (name) => {
    expect(listInvalidVariables({ ...providerVariables, [name]: undefined })).toEqual([name]);
  });

  test.each(Object.keys(providerVariables))("refuse a short, malformed %s", (name) => {
    expect(listInvalidVariables({ ...providerVariables, [name]: "weak" })).toEqual([name]);
  });
});
