import { callApi, createEmailAddress, readLatestCode } from "../market/accounts";
import type { Operation, OperationInput } from "./operation";

/** `id` is the requested address. */
const PENDING_CHANGES = `select new_email as id, user_id as "userId" from email_changes where not is_confirmed`;

function requestChange({ market, account }: OperationInput) {
  const email = createEmailAddress();
  market.emailAddresses.add(email);
  return callApi(market, account, "POST /me/email-change", { email });
}

async function confirmChange({ market, account, id: newEmail }: OperationInput) {
  const response = await callApi(market, account, "POST /me/email-change/confirm", {
    oldEmailCode: readLatestCode(market, account.email, "is your code to move"),
    newEmailCode: readLatestCode(market, newEmail, "is your code to use"),
  });
  // A crash can lose the response to a change that was committed.
  const { rowCount } = await market.cluster.pool.query("select from users where email = $1", [
    newEmail,
  ]);
  if (rowCount) account.email = newEmail;
  return response;
}

export const emailChangeOperations: Operation[] = [
  { name: "POST /me/email-change", weight: 2, actor: "party", run: requestChange },
  {
    name: "POST /me/email-change/confirm",
    weight: 2,
    actor: "user",
    subject: PENDING_CHANGES,
    run: confirmChange,
  },
];
