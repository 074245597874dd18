import { defineRequest, type OperationInput } from "./operation";

const CODE_SUBJECT_PATTERN = /^Subject: (\d{6}) is your Dailies sign-in code/m;

function readLatestCode({ market, account }: OperationInput): string {
  const codes = market.cluster.smtp
    .listMessages(account.email)
    .flatMap((message) => CODE_SUBJECT_PATTERN.exec(message)?.[1] ?? []);
  return codes.at(-1) ?? "000000";
}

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
    body: (input) => ({ email: input.account.email, code: readLatestCode(input) }),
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
