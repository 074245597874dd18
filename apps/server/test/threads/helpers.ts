import type { TestServer, TestUser } from "@dailies/test/server";

export async function addColleague(server: TestServer, production: TestUser): Promise<TestUser> {
  const colleague = await server.signIn();
  await server.query(
    "update users set role = 'production', company_id = (select company_id from users where id = $1) where id = $2",
    [production.userId, colleague.userId],
  );
  return colleague;
}

export async function removeColleague(server: TestServer, colleague: TestUser): Promise<void> {
  await server.query("update users set company_id = null where id = $1", [colleague.userId]);
}

export async function suspendUser(server: TestServer, user: TestUser): Promise<void> {
  await server.query("update users set suspended_at = now() where id = $1", [user.userId]);
}
