import type { ImportPreview } from "@dailies/api/calendar-sources";
import { getImportRange } from "@dailies/rules/calendar-sources";

import { requireCrewUserId } from "../access";
import type { ActorContext } from "../context";
import { getToday } from "../ports/clock";
import { InvalidFieldError } from "../refusal";
import { describeCalendarError } from "./failures";

export async function previewImport(
  { actor, calendarParser, clock }: ActorContext,
  file: File,
): Promise<ImportPreview> {
  requireCrewUserId(actor);
  const content = new Uint8Array(await file.arrayBuffer());
  try {
    return await calendarParser.parseCalendar(content, getImportRange(getToday(clock)));
  } catch (error) {
    throw new InvalidFieldError("file", describeCalendarError(error));
  }
}
