import { createSubscription } from "@dailies/core/calendar-sources/subscriptions";
import { getCalendar } from "@dailies/core/calendar/read";
import { createDayBlock } from "@dailies/core/day-blocks/day-blocks";
import { confirmDiary } from "@dailies/core/diary/diary";
import { createOutsidePencil } from "@dailies/core/outside-pencils/outside-pencils";
import { requireRow } from "@dailies/db/rows";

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
  const { pencils } = await getCalendar(tom, { from: demo.getDate(0), to: demo.getDate(45) });
  const offer = requireRow(pencils.filter((pencil) => pencil.status === "offered"));
  await createOutsidePencil(tom, { note: "Quiz show, Salford", dates: offer.dates.slice(-1) });
  await createSubscription(tom, {
    name: "Family",
    url: SAMPLE_CALENDAR_URL,
    includesFreeEvents: false,
  });
  for (const login of ["callum", "dana", "ellie", "hana", "priya", "sian", "tom", "yusuf"]) {
    await confirmDiary(await demo.signIn(login));
  }
}
