import { requireSuccess } from "@dailies/test/fixtures";
import type { TestServer, TestUser } from "@dailies/test/server";

import { createEmail, readLatestCode } from "../sessions/helpers";

/** Requests a change of address. `confirm` sends the mailed codes, except for any `overrides`. */
export async function requestEmailChange(
  server: TestServer,
  user: TestUser,
  newEmail = createEmail(),
) {
  const change = await requireSuccess(user.post("/me/email-change", { email: newEmail }));
  const codes = {
    oldEmailCode: await readLatestCode(server, change.oldEmail),
    newEmailCode: await readLatestCode(server, change.newEmail),
  };
  const confirm = (overrides: Partial<typeof codes> = {}) =>
    user.post("/me/email-change/confirm", { ...codes, ...overrides });
  return { newEmail, codes, confirm };
}

/** Changes the address of `user`, and returns the new one. */
export async function changeEmail(server: TestServer, user: TestUser, newEmail = createEmail()) {
  const { confirm } = await requestEmailChange(server, user, newEmail);
  await requireSuccess(confirm());
  return newEmail;
}
