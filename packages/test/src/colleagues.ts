import { requireSuccess } from "./fixtures";
import type { TestServer, TestUser } from "./server";

/** Invites `invitee` to the company of `owner`, and returns the invitation. */
export async function createInvitation(owner: TestUser, invitee: { email: string }) {
  const { invitations } = await requireSuccess(
    owner.post("/colleagues/invitations", { email: invitee.email }),
  );
  return invitations.find(({ email }: { email: string }) => email === invitee.email);
}

export async function createColleague(
  server: TestServer,
  owner: TestUser,
  name = "Asha Rao",
): Promise<TestUser> {
  const colleague = await server.signIn();
  const invitation = await createInvitation(owner, colleague);
  await requireSuccess(colleague.post(`/invitations/${invitation.id}/accept`, { name }));
  return colleague;
}
