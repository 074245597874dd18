import { updateUser } from "@dailies/db/queries/accounts";

import type { ApiResponse } from "./api-client";
import type { TestServer, TestUser } from "./server";
import { insertCompanyRow, insertPayoutRows, insertProfileRow } from "./setup-rows";

type Overrides = Record<string, unknown>;

/** A 1st AC in Ealing, about 10 miles from `JOB_INPUT.postcode`. */
export const PROFILE_INPUT = {
  displayName: "Tom Okafor",
  department: "camera",
  grade: "1st-ac",
  dayRatePence: 400_00,
  kit: [],
  homePostcode: "W5 5EP",
  travelRadiusMiles: 40,
};

export const COMPANY_INPUT = {
  name: "Northlight",
  billingAddress: "1 Wardour Street\nLondon W1D 6PA",
};

export const JOB_INPUT = {
  title: "Brand film",
  department: "camera",
  grade: "1st-ac",
  dates: ["2027-03-03", "2027-03-04"],
  postcode: "SL0 0NH",
  dayRatePence: 400_00,
  description: "Two studio days.",
  status: "open",
};

export const CREW_PHONE = "07700 900123";
export const PRODUCTION_PHONE = "020 7946 0123";

/** Returns the response body, or throws if the status is not 2xx. */
export async function requireSuccess<Body = any>(
  request: Promise<ApiResponse<Body>>,
): Promise<Body> {
  const { status, body } = await request;
  if (status >= 300) {
    throw new Error(`Expected status 2xx, received ${status}: ${JSON.stringify(body)}`);
  }
  return body;
}

/** Submits the provider's page at `url`. `options` takes `outcome`, `callback` and `card`. */
export function completeProviderPage(server: TestServer, url: string, options: Overrides = {}) {
  return server.anonymous.post("/dev/provider/complete", { url, outcome: "success", ...options });
}

/** Signs up a crew member with a phone number, a profile and, by default, enabled payouts. */
export async function createCrew(
  server: TestServer,
  { payoutsEnabled = true, ...profile }: Overrides = {},
): Promise<TestUser> {
  const crew = await server.signIn();
  await updateUser(server.context.db, crew.userId, { role: "crew", phone: CREW_PHONE });
  await insertProfileRow(server.context, crew.userId, { ...PROFILE_INPUT, ...profile });
  if (payoutsEnabled) await insertPayoutRows(server.context, crew.userId);
  return crew;
}

export async function createProduction(
  server: TestServer,
  company: Overrides = {},
): Promise<TestUser> {
  const production = await server.signIn();
  const { id: companyId } = await insertCompanyRow(server.context, production.userId, {
    ...COMPANY_INPUT,
    ...company,
  });
  await updateUser(server.context.db, production.userId, {
    role: "production",
    phone: PRODUCTION_PHONE,
    companyId,
  });
  return production;
}

export function createStaff(server: TestServer): Promise<TestUser> {
  return server.signIn(undefined, { staff: true });
}

export function createJob(production: TestUser, job: Overrides = {}) {
  return requireSuccess(production.post("/jobs", { ...JOB_INPUT, ...job }));
}

/** The body of `POST /pencils` for all dates of `job` at its rate, expiring in 24 hours. */
export function buildPencilInput(job: any, crew: TestUser, pencil: Overrides = {}) {
  return {
    jobId: job.id,
    crewUserId: crew.userId,
    dates: job.dates,
    dayRatePence: job.dayRatePence,
    expiresInHours: 24,
    ...pencil,
  };
}

/** `crew`, `production` and `job` are created when omitted. */
export interface ScenarioOptions {
  crew?: TestUser;
  production?: TestUser;
  job?: any;
  jobInput?: Overrides;
  pencilInput?: Overrides;
}

export async function createOfferedPencil(server: TestServer, options: ScenarioOptions = {}) {
  const crew = options.crew ?? (await createCrew(server));
  const production = options.production ?? (await createProduction(server));
  const job = options.job ?? (await createJob(production, options.jobInput));
  const pencil = await requireSuccess(
    production.post("/pencils", buildPencilInput(job, crew, options.pencilInput)),
  );
  return { crew, production, job, pencil };
}

export async function createHeldPencil(server: TestServer, options?: ScenarioOptions) {
  const scenario = await createOfferedPencil(server, options);
  return {
    ...scenario,
    pencil: await requireSuccess(scenario.crew.post(`/pencils/${scenario.pencil.id}/accept`)),
  };
}

export async function createUnpaidBooking(server: TestServer, options?: ScenarioOptions) {
  const scenario = await createHeldPencil(server, options);
  return {
    ...scenario,
    booking: await requireSuccess(
      scenario.production.post("/bookings", { pencilId: scenario.pencil.id }),
    ),
  };
}

export async function createOpenCheckout(server: TestServer, options?: ScenarioOptions) {
  const scenario = await createUnpaidBooking(server, options);
  return {
    ...scenario,
    checkout: await requireSuccess(
      scenario.production.post("/checkouts", { bookingIds: [scenario.booking.id] }),
    ),
  };
}

export async function createPaidBooking(server: TestServer, options?: ScenarioOptions) {
  const scenario = await createOpenCheckout(server, options);
  await requireSuccess(completeProviderPage(server, scenario.checkout.url));
  return {
    ...scenario,
    booking: await requireSuccess(scenario.production.get(`/bookings/${scenario.booking.id}`)),
  };
}

/** Drains the tasks, then returns the notifications of `user`, newest first, optionally of one `type`. */
export async function listNotifications(
  server: TestServer,
  user: TestUser,
  type?: string,
): Promise<any[]> {
  await server.drainTasks();
  const { items } = await requireSuccess(user.get("/notifications?limit=100"));
  return items.filter((item: any) => type === undefined || item.type === type);
}
