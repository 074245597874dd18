import type { Shoot } from "@dailies/api/shoots";
import { confirmCallSheet, listCrewCallSheets } from "@dailies/core/call-sheets/crew";
import { getCallSheet } from "@dailies/core/call-sheets/read";
import { sendCallSheet } from "@dailies/core/call-sheets/send";
import type { ActorContext } from "@dailies/core/context";
import { requireRow } from "@dailies/db/rows";

import type { Demo } from "./demo";

/** Sends the first day's sheet, which `ines` confirms and `niamh` does not. */
export async function seedCallSheets(
  demo: Demo,
  { shoot, production }: { shoot: Shoot; production: ActorContext },
): Promise<void> {
  const day = { id: shoot.id, date: requireRow(shoot.dates) };
  const { calls } = await getCallSheet(production, day);
  await sendCallSheet(production, {
    ...day,
    address: "Stage 4, Example Studios\nIver SL0 0NH",
    notes:
      "Park by gate B and sign in at security.\nBreakfast from 07:00, lunch at 13:00, wrap by 19:00.",
    callTimes: Object.fromEntries(
      calls.map(({ bookingId, grade }) => [bookingId, grade === "gaffer" ? "06:30" : "07:30"]),
    ),
  });
  const crew = await demo.signIn("ines");
  const { items } = await listCrewCallSheets(crew);
  await confirmCallSheet(crew, requireRow(items));
}
