import type { HistoryEvent } from "@dailies/api/history";
import {
  type HistoryEventView,
  insertHistoryEvent,
  listHistoryEvents,
} from "@dailies/db/queries/history";
import type { PencilView } from "@dailies/db/queries/pencils";
import {
  HISTORY_EVENT_LABELS,
  type HistoryEventType,
  STAFF_EVENT_TYPES,
} from "@dailies/rules/history";

import type { Context } from "../context";

/** Omit `actorUserId` for an automatic change. */
export function appendHistory(
  tx: Context,
  pencilId: string,
  type: HistoryEventType,
  actorUserId?: string,
): Promise<void> {
  return insertHistoryEvent(tx.db, { pencilId, type, actorUserId, createdAt: tx.clock.now() });
}

function getActorName(event: HistoryEventView, pencil: PencilView): string | null {
  if (STAFF_EVENT_TYPES.includes(event.type)) return "Dailies staff";
  if (event.actorUserId === null) return null;
  if (event.actorUserId === pencil.crewUserId) return pencil.crew.displayName;
  return event.typedName || pencil.company.name;
}

export async function listHistory({ db }: Context, pencil: PencilView): Promise<HistoryEvent[]> {
  const events = await listHistoryEvents(db, pencil.id);
  return events.map((event) => ({
    ...event,
    label: HISTORY_EVENT_LABELS[event.type],
    actorName: getActorName(event, pencil),
  }));
}
