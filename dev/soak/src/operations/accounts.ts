import { readLatestCode } from "../market/accounts";
import { defineRequest } from "./operation";

export const accountOperations = [
  defineRequest("POST /sign-in/codes", {
    weight: 2,
    actor: "party",
    body: ({ account }) => ({ email: account.email }),
  }),
  defineRequest("POST /sign-in/browser", {
    weight: 2,
    actor: "user",
    subject: `select users.id as "userId" from sign_in_requests join users using (email)`,
    body: ({ market, account: { email } }) => ({
      email,
      code: readLatestCode(market, email, "is your Dailies sign-in code"),
    }),
  }),
  defineRequest("PATCH /me", {
    weight: 2,
    actor: "party",
    body: () => ({ phone: "07700 900456" }),
  }),
  defineRequest("PUT /alert-prefs", {
    weight: 4,
    actor: "party",
    body: ({ random }) => ({ pushToken: `device-token-${random.drawInteger(1, 30)}` }),
  }),
  defineRequest("POST /notifications/read", { weight: 8, actor: "party", body: () => ({}) }),
];
