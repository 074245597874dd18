import { afterAll, expect, test } from "vitest";

import { LIMITS } from "@dailies/rules/limits";
import {
  createHeldPencil,
  createOfferedPencil,
  createPaidBooking,
  listNotifications,
  requireSuccess,
} from "@dailies/test/fixtures";
import { startTestServer, type TestUser } from "@dailies/test/server";

const server = await startTestServer();
afterAll(() => server.stop());

/** Adds a full page of notifications whose ids sort after every other. */
function insertNewerPage(user: TestUser, readAt: Date | null) {
  return server.query(
    `insert into notifications (user_id, id, type, created_at, read_at)
     select $1, overlay(gen_random_uuid()::text placing 'f' from 1)::uuid, 'colleague_joined', now(), $2
     from generate_series(1, $3::integer)`,
    [user.userId, readAt, LIMITS.pageSize],
  );
}

async function getUnreadCount(user: TestUser): Promise<number> {
  return (await requireSuccess(user.get("/notifications/unread"))).unreadCount;
}

test("an unread notification is counted behind a page of read ones", async () => {
  const { crew } = await createOfferedPencil(server);
  await insertNewerPage(crew, new Date());
  expect(await getUnreadCount(crew)).toBe(1);
});

test("the count stops at the page size", async () => {
  const { crew } = await createOfferedPencil(server);
  await insertNewerPage(crew, null);
  expect(await getUnreadCount(crew)).toBe(LIMITS.pageSize);
});

test("marking all notifications read clears the count", async () => {
  const { crew } = await createOfferedPencil(server);
  await requireSuccess(crew.post("/notifications/read"));
  expect(await getUnreadCount(crew)).toBe(0);
});

test("answering a pencil marks its offer read", async () => {
  const { crew, pencil } = await createOfferedPencil(server);
  await requireSuccess(crew.post(`/pencils/${pencil.id}/accept`));
  expect(await listNotifications(server, crew, "pencil_offered")).toMatchObject([{ isRead: true }]);
});

test("releasing a hold leaves the acceptance of other crew unread", async () => {
  const { production, job, pencil } = await createHeldPencil(server);
  const other = await createHeldPencil(server, { production, job });

  await requireSuccess(production.post(`/pencils/${pencil.id}/release`));

  expect(await listNotifications(server, production, "pencil_accepted")).toMatchObject([
    { pencilId: other.pencil.id, isRead: false },
    { pencilId: pencil.id, isRead: true },
  ]);
});

test("answering a pencil leaves another offer on the same job unread", async () => {
  const first = await createOfferedPencil(server, { pencilInput: { dates: ["2027-03-03"] } });
  const second = await createOfferedPencil(server, {
    ...first,
    pencilInput: { dates: ["2027-03-04"] },
  });

  await requireSuccess(first.crew.post(`/pencils/${first.pencil.id}/accept`));

  expect(await listNotifications(server, first.crew, "pencil_offered")).toMatchObject([
    { pencilId: second.pencil.id, isRead: false },
    { pencilId: first.pencil.id, isRead: true },
  ]);
});

test("offering a pencil again marks the loss of its dates read", async () => {
  const { crew, production, pencil } = await createOfferedPencil(server);
  await createPaidBooking(server, { crew, jobInput: { dates: ["2027-03-04"] } });
  expect(await getUnreadCount(production)).toBe(1);

  await requireSuccess(production.post(`/pencils/${pencil.id}/reoffer`));

  expect(await getUnreadCount(production)).toBe(0);
});
