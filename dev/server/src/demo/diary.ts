import { createSubscription } from "@dailies/core/calendar-sources/subscriptions";
import { createDayBlock } from "@dailies/core/day-blocks/day-blocks";
import { confirmDiary } from "@dailies/core/diary/diary";
import { createOutsidePencil } from "@dailies/core/outside-pencils/outside-pencils";

import { SAMPLE_CALENDAR_URL } from "../outside-calendars";
import type { Demo } from "./demo";

export async function seedDiaries(demo: Demo): Promise<void> {
  const tom = await demo.signIn("tom");
  await createDayBlock(tom, {
    kind: "dates",
    dates: demo.listDates(50, 5),
    note: "Documentary in Lisbon",
    declinePencilIds: [],
  });
  await createOutsidePencil(tom, { note: "Quiz show, Salford", dates: demo.listDates(16, 2) });
  await createSubscription(tom, {
    name: "Family",
    url: SAMPLE_CALENDAR_URL,
    includesFreeEvents: false,
  });
  for (const login of ["ellie", "priya", "hana"]) await confirmDiary(await demo.signIn(login));
}
