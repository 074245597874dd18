import { markDayUnavailable } from "@dailies/core/calendar/unavailable";

import type { Demo } from "./demo";

const UNAVAILABLE_DAY_OFFSETS = { tom: [19, 20], ellie: [5], hana: [1, 2, 3] };

export async function seedCalendars(demo: Demo): Promise<void> {
  for (const [login, dayOffsets] of Object.entries(UNAVAILABLE_DAY_OFFSETS)) {
    const crew = await demo.signIn(login);
    for (const dayOffset of dayOffsets) {
      await markDayUnavailable(crew, { date: demo.getDate(dayOffset), declinePencilIds: [] });
    }
  }
}
