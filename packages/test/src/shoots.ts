import { createCrew, createHeldPencil, requireSuccess } from "./fixtures";
import type { TestServer, TestUser } from "./server";

/** Two roles over Wed 3 to Fri 5 March. */
export const SHOOT_INPUT = {
  name: "Spring car commercial",
  dates: ["2027-03-03", "2027-03-04", "2027-03-05"],
  postcode: "SL0 0NH",
  poNumber: "NL-2041",
  roles: [
    { department: "camera", grade: "1st-ac", dayRatePence: 400_00 },
    { department: "lighting", grade: "gaffer", dayRatePence: 500_00 },
  ],
};

export function createShoot(production: TestUser, overrides: Record<string, unknown> = {}) {
  return requireSuccess(production.post("/shoots", { ...SHOOT_INPUT, ...overrides }));
}

export function createRoleCrew(
  server: TestServer,
  { department, grade }: { department: string; grade: string },
  displayName: string,
) {
  return createCrew(server, { department, grade, displayName });
}

/** Signs up a crew member for `role`, who then holds a pencil on all of its dates. */
export async function createRoleHold(
  server: TestServer,
  production: TestUser,
  role: any,
  displayName: string,
) {
  const crew = await createRoleCrew(server, role, displayName);
  return createHeldPencil(server, { crew, production, job: role });
}

/** Opens one checkout for every hold of `shoot`. */
export async function openShootCheckout(production: TestUser, shoot: { id: string }) {
  const { bookings } = await requireSuccess(production.post(`/shoots/${shoot.id}/bookings`));
  const bookingIds = bookings.map((booking: { id: string }) => booking.id);
  return requireSuccess(production.post("/checkouts", { bookingIds }));
}

export async function acceptOpenPencil(crew: TestUser): Promise<void> {
  const { items } = await requireSuccess(crew.get("/pencils?openOnly=true"));
  await requireSuccess(crew.post(`/pencils/${items[0].id}/accept`));
}
