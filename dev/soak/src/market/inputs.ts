import type { Clock } from "@dailies/core/ports/clock";
import { addDays, listDates } from "@dailies/rules/dates";
import { toLondonDate } from "@dailies/rules/london-time";
import { EXPIRY_HOURS } from "@dailies/rules/pencils";
import { DEPARTMENTS } from "@dailies/rules/roles";

import type { Random } from "../random";

const NAMES = ["Siân Pryce", "Łukasz Nowak", "Aoife O'Neill", "Tom <b>Okafor", "=1+1"];
const VAT_NUMBER = "GB999999973";
export const KIT_ITEM_NAME = "Wireless focus kit";
export const JOB_POSTCODE = "SL0 0NH";

/** One or two consecutive dates in the next four days, so that productions compete for them. */
export function drawDates(random: Random, clock: Clock): string[] {
  const firstDate = addDays(toLondonDate(clock.now()), random.drawInteger(1, 3));
  return listDates(firstDate, addDays(firstDate, random.drawInteger(0, 1)));
}

/** Odd pence exercise the rounding of commission and VAT. */
export function drawDayRatePence(random: Random): number {
  return random.drawInteger(300_00, 600_00);
}

export function drawExpiry(random: Random) {
  return { expiresInHours: random.pickItem(EXPIRY_HOURS) };
}

export function drawRole(random: Random) {
  const department = random.pickItem(DEPARTMENTS);
  return {
    department: department.id,
    grade: random.pickItem(department.grades).id,
    dayRatePence: drawDayRatePence(random),
  };
}

export function drawProfile(random: Random) {
  return {
    ...drawRole(random),
    displayName: random.pickItem(NAMES),
    kit: [{ name: KIT_ITEM_NAME, dailyHirePence: random.drawInteger(10_00, 90_00) }],
    homePostcode: "W5 5EP",
    travelRadiusMiles: 40,
    tradingAddress: "2 Studio Way, London W5 5EP",
    vatNumber: random.drawBoolean(0.3) ? VAT_NUMBER : null,
  };
}

export function drawCompany(random: Random) {
  return {
    name: `${random.pickItem(NAMES)} Films`,
    billingAddress: "1 Wardour Street\nLondon W1D 6PA",
    vatNumber: random.drawBoolean() ? VAT_NUMBER : null,
  };
}

export function buildUpload(
  fileField: string,
  content: string | Buffer<ArrayBuffer>,
  fields: Record<string, string> = {},
): FormData {
  const form = new FormData();
  form.set(fileField, new File([content], "upload"));
  for (const [name, value] of Object.entries(fields)) form.set(name, value);
  return form;
}

export function buildCalendarFile(busyDates: string[]): string {
  const eventLines = busyDates.flatMap((date) => [
    "BEGIN:VEVENT",
    `UID:${date}@example.com`,
    `DTSTART;VALUE=DATE:${date.replaceAll("-", "")}`,
    "END:VEVENT",
  ]);
  return ["BEGIN:VCALENDAR", "VERSION:2.0", ...eventLines, "END:VCALENDAR"].join("\r\n");
}
