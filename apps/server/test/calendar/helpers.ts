import { once } from "node:events";
import { readFileSync } from "node:fs";
import { createServer, type RequestListener } from "node:http";
import type { AddressInfo } from "node:net";
import { join } from "node:path";

import { onTestFinished } from "vitest";

import type { Calendar } from "@dailies/api/types.gen";
import type { TestUser } from "@dailies/test/server";

export function readFixture(name: string): string {
  return readFileSync(join(import.meta.dirname, "fixtures", `${name}.ics`), "utf8");
}

/** Each of `events` lists the content lines of one VEVENT. */
export function buildCalendar(...events: string[][]): string {
  const eventLines = events.flatMap((lines) => ["BEGIN:VEVENT", ...lines, "END:VEVENT"]);
  return ["BEGIN:VCALENDAR", "VERSION:2.0", ...eventLines, "END:VCALENDAR", ""].join("\r\n");
}

export function buildAllDayCalendar(...dates: string[]): string {
  return buildCalendar(...dates.map((date) => [`DTSTART;VALUE=DATE:${date.replaceAll("-", "")}`]));
}

/** Serves `handleRequest` on a loopback port until the current test finishes. */
export async function startListener(handleRequest: RequestListener) {
  let requestCount = 0;
  const server = createServer(handleRequest).on("request", () => requestCount++);
  await once(server.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => server.close().closeAllConnections());
  const { port } = server.address() as AddressInfo;
  return { url: `http://127.0.0.1:${port}/private.ics`, getRequestCount: () => requestCount };
}

/** Lists the unavailable dates of `crew` in March 2027. */
export async function listUnavailableDates(crew: TestUser): Promise<string[]> {
  const { body } = await crew.get<Calendar>("/calendar?from=2027-03-01&to=2027-03-31");
  return body.items.filter((day) => day.state === "unavailable").map((day) => day.date);
}
