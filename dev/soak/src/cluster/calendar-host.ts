import type { Clock } from "@dailies/core/ports/clock";
import { openListener } from "@dailies/server/http/listener";

import { buildCalendarFile, drawDates } from "../market/inputs";
import type { Random } from "../random";

/** Serves a calendar to subscribe to, whose busy days change on every request. */
export async function startCalendarHost(random: Random, clock: Clock) {
  const listener = await openListener("127.0.0.1", 0);
  listener.setRequestHandler((_request, response) => {
    response.end(buildCalendarFile(drawDates(random, clock)));
  });
  return listener;
}
