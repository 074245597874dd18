import { afterAll, beforeEach, describe, expect, test } from "vitest";

import {
  buildPencilInput,
  COMPANY_INPUT,
  createCrew,
  createHeldPencil,
  createJob,
  createPaidBooking,
  createProduction,
  createStaff,
  CREW_PHONE,
  JOB_INPUT,
  PRODUCTION_PHONE,
  PROFILE_INPUT,
  requireSuccess,
} from "@dailies/test/fixtures";
import { startTestServer, TEST_START_TIME } from "@dailies/test/server";

const server = await startTestServer();
afterAll(() => server.stop());
beforeEach(() => server.setClock(TEST_START_TIME, { runDueWork: false }));

describe("account", () => {
  test("starts with no role", async () => {
    const user = await server.signIn();
    expect((await user.get("/me")).body).toMatchObject({
      role: null,
      isSetupComplete: false,
      email: user.email,
    });
  });

  test("the role is chosen once", async () => {
    const crew = await createCrew(server);
    expect(await crew.patch("/me", { role: "production" })).toMatchObject({
      status: 409,
      body: { code: "role_chosen" },
    });
  });

  test("stores a typed phone number in canonical form", async () => {
    const user = await server.signIn();
    expect((await user.patch("/me", { phone: "+44 (0)7700 900123" })).body.phone).toBe(
      "07700 900123",
    );
  });

  test("an omitted phone number keeps its value", async () => {
    const crew = await createCrew(server);
    expect((await crew.patch("/me", { role: "crew" })).body.phone).toBe(CREW_PHONE);
  });
});

describe("profile", () => {
  test("accepts fields as people type them", async () => {
    const crew = await createCrew(server);
    await crew.put("/profile", {
      ...PROFILE_INPUT,
      homePostcode: " sl0  0nh ",
      showreelUrl: "vimeo.com/123",
      vatNumber: "gb 980 7806 84",
    });
    expect((await crew.get("/profile")).body).toMatchObject({
      homePostcode: "SL0 0NH",
      showreelUrl: "https://vimeo.com/123",
      vatNumber: "GB980780684",
    });
  });

  test("an omitted optional field keeps its value", async () => {
    const crew = await createCrew(server, { vatNumber: "GB980780684" });
    expect((await crew.put("/profile", PROFILE_INPUT)).body.vatNumber).toBe("GB980780684");
  });

  test.each([
    ["homePostcode", "ZZ9 9ZZ", "ZZ9 9ZZ"],
    ["grade", "gaffer", "department"],
    ["travelRadiusMiles", 201, "200 miles"],
    ["dayRatePence", 49_99, "£50"],
    ["displayName", "Sam\u0000", "control character"],
    ["displayName", "Sam\nFocus", "line break"],
    ["showreelUrl", "wa.me/447700900123", "Messaging links"],
  ])("refuses %s = %j beside its field", async (field, value, expectedText) => {
    const crew = await createCrew(server, { payoutsEnabled: false });
    const { status, body } = await crew.put("/profile", { ...PROFILE_INPUT, [field]: value });
    expect(status).toBe(400);
    expect(body.fields[field]).toContain(expectedText);
  });

  test("masks contact details in the name and kit", async () => {
    const crew = await createCrew(server);
    await crew.put("/profile", {
      ...PROFILE_INPUT,
      displayName: "Sam 07700 900123",
      kit: [{ name: "sam@example.com" }],
    });
    expect((await crew.get("/profile")).body).toMatchObject({
      displayName: "Sam [hidden until booked]",
      kit: [{ name: "[hidden until booked]" }],
    });
  });
});

describe("company", () => {
  test("concurrent first saves create one company", async () => {
    const user = await server.signIn();
    await user.patch("/me", { role: "production" });
    const [first, second] = await Promise.all([
      user.put("/company", COMPANY_INPUT),
      user.put("/company", COMPANY_INPUT),
    ]);
    expect(second.body.id).toBe(first.body.id);
  });
});

describe("contact details", () => {
  test("the public profile holds no contact details or position before payment", async () => {
    const { crew, production } = await createHeldPencil(server);
    const { body } = await production.get(`/crew/${crew.userId}`);
    expect(body).toMatchObject({ contact: null, town: "London" });
    expect(JSON.stringify(body)).not.toMatch(/W5|"lat"|example\.com|07700 /);
  });

  test("a paid booking reveals them in both directions", async () => {
    const { crew, production, booking } = await createPaidBooking(server);
    expect((await production.get(`/crew/${crew.userId}`)).body.contact).toMatchObject({
      email: crew.email,
      phone: CREW_PHONE,
    });
    expect((await crew.get(`/bookings/${booking.id}`)).body.contact).toMatchObject({
      email: production.email,
      phone: PRODUCTION_PHONE,
    });
  });

  test("another production's paid booking reveals nothing", async () => {
    const { crew } = await createPaidBooking(server);
    const otherProduction = await createProduction(server);
    expect((await otherProduction.get(`/crew/${crew.userId}`)).body.contact).toBeNull();
  });
});

describe("rate minimums", async () => {
  const staff = await createStaff(server);
  const role = { department: "lighting", grade: "gaffer" };
  await requireSuccess(
    staff.put("/staff/rate-minimums", {
      ...role,
      minDayRatePence: 300_00,
      effectiveFrom: "2027-01-01",
    }),
  );
  await requireSuccess(
    staff.put("/staff/rate-minimums", {
      ...role,
      minDayRatePence: 450_00,
      effectiveFrom: "2027-02-16",
    }),
  );
  const expectedRefusal = { status: 400, body: { message: expect.stringContaining("£300") } };

  test("a profile below the minimum is refused, citing it", async () => {
    const crew = await createCrew(server);
    expect(
      await crew.put("/profile", { ...PROFILE_INPUT, ...role, dayRatePence: 250_00 }),
    ).toMatchObject(expectedRefusal);
  });

  test("a job below the minimum is not published or stored", async () => {
    const production = await createProduction(server);
    expect(
      await production.post("/jobs", { ...JOB_INPUT, ...role, dayRatePence: 250_00 }),
    ).toMatchObject(expectedRefusal);
    expect((await production.get("/jobs")).body.items).toEqual([]);
  });

  test("a draft may be below the minimum until it is published", async () => {
    const production = await createProduction(server);
    const input = { ...JOB_INPUT, ...role, dayRatePence: 250_00 };
    const draft = await createJob(production, { ...input, status: "draft" });
    expect(await production.put(`/jobs/${draft.id}`, input)).toMatchObject(expectedRefusal);
  });

  test("a pencil below the minimum is refused", async () => {
    const production = await createProduction(server);
    const input = buildPencilInput(await createJob(production, role), await createCrew(server), {
      dayRatePence: 299_99,
    });
    expect(await production.post("/pencils", input)).toMatchObject(expectedRefusal);
  });

  test("a future minimum applies from its London date", async () => {
    const crew = await createCrew(server, role);
    await server.setClock("2027-02-16T00:00:00Z");
    expect((await crew.get("/profile")).body).toMatchObject({
      dayRatePence: 400_00,
      minDayRatePence: 450_00,
    });
  });

  test("a raised minimum leaves a held pencil payable", async () => {
    const { production, pencil } = await createHeldPencil(server, { jobInput: role });
    await server.setClock("2027-02-16T00:00:00Z");
    expect((await production.post("/bookings", { pencilId: pencil.id })).body).toMatchObject({
      subtotalPence: 800_00,
      paymentProblem: null,
    });
  });

  test("each change is recorded with its staff user", async () => {
    const entries = await server.query(
      "select staff_user_id from audit_entries where action = 'rate_minimum.save'",
    );
    expect(entries).toEqual([{ staff_user_id: staff.userId }, { staff_user_id: staff.userId }]);
  });
});
