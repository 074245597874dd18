import { afterAll, describe, expect, test } from "vitest";

import { createCrew, createProduction, requireSuccess } from "@dailies/test/fixtures";
import { createPhoto, readPhotoMetadata } from "@dailies/test/photos";
import { CREDIT_INPUT } from "@dailies/test/reviews";
import { startTestServer, type TestUser } from "@dailies/test/server";

const server = await startTestServer();
afterAll(() => server.stop());
const production = await createProduction(server);

function getPublicProfile(crew: TestUser) {
  return requireSuccess(production.get(`/crew/${crew.userId}`));
}

function addCredit(crew: TestUser, input: object = {}) {
  return crew.post("/profile/credits", { ...CREDIT_INPUT, ...input });
}

async function uploadPhoto(user: TestUser, content?: Buffer) {
  const formData = new FormData();
  formData.set(
    "photo",
    new File([new Uint8Array(content ?? (await createPhoto()))], "me.jpg", { type: "image/jpeg" }),
  );
  return user.put("/profile/photo", formData);
}

describe("photo", () => {
  test("is stored square, without tags", async () => {
    const crew = await createCrew(server);
    await requireSuccess(uploadPhoto(crew));
    const { photoUrl } = await getPublicProfile(crew);
    const { width, height, exif } = await readPhotoMetadata((await production.get(photoUrl)).body);
    expect({ width, height, exif }).toEqual({ width: 320, height: 320, exif: undefined });
  });

  test("loads without a session and is cacheable", async () => {
    const { photoUrl } = await requireSuccess(uploadPhoto(await createCrew(server)));
    const { status, headers } = await server.anonymous.get(photoUrl);
    expect(status).toBe(200);
    expect(headers.get("cache-control")).toContain("immutable");
  });

  test("a new one deletes the previous file", async () => {
    const crew = await createCrew(server);
    const previous = await requireSuccess(uploadPhoto(crew));
    const current = await requireSuccess(uploadPhoto(crew));
    expect((await crew.get(previous.photoUrl)).status).toBe(404);
    expect((await crew.get("/me")).body.photoUrl).toBe(current.photoUrl);
  });

  test("removing it deletes its file", async () => {
    const crew = await createCrew(server);
    const { photoUrl } = await requireSuccess(uploadPhoto(crew));
    expect((await crew.delete("/profile/photo")).body.photoUrl).toBeNull();
    expect((await crew.get(photoUrl)).status).toBe(404);
  });

  test("HTML named .jpg is refused, and the stored photo stays", async () => {
    const crew = await createCrew(server);
    const { photoUrl } = await requireSuccess(uploadPhoto(crew));
    expect(await uploadPhoto(crew, Buffer.from("<html></html>"))).toMatchObject({
      status: 400,
      body: { fields: { photo: expect.any(String) } },
    });
    expect((await getPublicProfile(crew)).photoUrl).toBe(photoUrl);
  });

  test("a production cannot upload one", async () => {
    expect((await uploadPhoto(production)).status).toBe(403);
  });
});

describe("bio", () => {
  test("is masked on the public profile", async () => {
    const crew = await createCrew(server);
    await requireSuccess(
      crew.put("/profile/bio", { bio: "Siân’s <b>AC</b>.\nWrite to tom@example.com" }),
    );
    expect((await getPublicProfile(crew)).bio).toBe(
      "Siân’s <b>AC</b>.\nWrite to [hidden until booked]",
    );
  });

  test("past its limit is refused, naming the limit", async () => {
    const crew = await createCrew(server);
    expect((await crew.put("/profile/bio", { bio: "a".repeat(601) })).body.fields.bio).toContain(
      "600",
    );
  });
});

describe("credits", () => {
  test("are listed latest year first", async () => {
    const crew = await createCrew(server);
    for (const year of [2021, 2026, 2019]) await requireSuccess(addCredit(crew, { year }));
    expect((await getPublicProfile(crew)).credits).toMatchObject([
      { year: 2026 },
      { year: 2021 },
      { year: 2019 },
    ]);
  });

  test.each(["title", "role", "company"])(
    "the %s is masked, when added and when edited",
    async (field) => {
      const crew = await createCrew(server);
      const input = { ...CREDIT_INPUT, [field]: "07700 900123" };
      const added = await requireSuccess(addCredit(crew, input));
      const edited = await requireSuccess(crew.put(`/profile/credits/${added.id}`, input));
      expect([added[field], edited[field]]).toEqual([
        "[hidden until booked]",
        "[hidden until booked]",
      ]);
    },
  );

  test.each([25, 2030, 1e12])("the year %d is refused", async (year) => {
    expect(await addCredit(await createCrew(server), { year })).toMatchObject({
      status: 400,
      body: { fields: { year: expect.any(String) } },
    });
  });

  test("someone else's credit answers 404", async () => {
    const { id } = await requireSuccess(addCredit(await createCrew(server)));
    const other = await createCrew(server);
    expect((await other.put(`/profile/credits/${id}`, CREDIT_INPUT)).status).toBe(404);
    expect((await other.delete(`/profile/credits/${id}`)).status).toBe(404);
  });

  test("concurrent additions stop at 300", async () => {
    const crew = await createCrew(server);
    await server.query(
      "insert into credits (id, crew_user_id, title, role, year) select gen_random_uuid(), $1, 'Short', 'Runner', 2020 from generate_series(1, 299)",
      [crew.userId],
    );
    const responses = await Promise.all([addCredit(crew), addCredit(crew)]);
    expect(responses.find(({ status }) => status === 409)?.body.message).toContain("300");
    expect((await getPublicProfile(crew)).credits).toHaveLength(300);
  });
});
