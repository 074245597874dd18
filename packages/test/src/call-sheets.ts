import { createPaidBooking, createProduction, JOB_INPUT, requireSuccess } from "./fixtures";
import type { TestServer, TestUser } from "./server";

export const CALL_SHEET_INPUT = {
  address: "Stage 4, Pinewood Road\nIver SL0 0NH",
  notes: "Park by gate B.",
};

interface BookedShootOptions {
  crew?: TestUser;
  production?: TestUser;
  name?: string;
}

/** Creates a two-day shoot with `crew` booked in one of three places. `dayPath` is its first day's sheet. */
export async function createBookedShoot(server: TestServer, options: BookedShootOptions = {}) {
  const production = options.production ?? (await createProduction(server));
  const { department, grade, dayRatePence, dates, postcode, description } = JOB_INPUT;
  const shoot = await requireSuccess(
    production.post("/shoots", {
      name: options.name ?? "Spring commercial",
      dates,
      postcode,
      description,
      callTime: "08:00",
      roles: [{ department, grade, dayRatePence, places: 3 }],
    }),
  );
  const scenario = await createPaidBooking(server, {
    crew: options.crew,
    production,
    job: shoot.roles[0],
  });
  return { ...scenario, shoot, dayPath: `/shoots/${shoot.id}/call-sheets/${dates[0]}` };
}

/** Sends the sheet at `dayPath` with a 07:30 call for everyone, and returns its id. */
export async function sendCallSheet(
  { production, dayPath }: { production: TestUser; dayPath: string },
  input: Record<string, unknown> = {},
): Promise<string> {
  const { calls } = await requireSuccess(production.get(dayPath));
  const callTimes = Object.fromEntries(
    calls.map((call: { bookingId: string }) => [call.bookingId, "07:30"]),
  );
  const sheet = await requireSuccess(
    production.put(dayPath, { ...CALL_SHEET_INPUT, callTimes, ...input }),
  );
  return sheet.sent.id;
}
