import { bigint, index, pgTable, text, uuid } from "drizzle-orm/pg-core";

import type { HistoryEventType } from "@dailies/rules/history";

import { users } from "./accounts";
import { instant } from "./columns";
import { pencils } from "./pencils";

/** Append-only. Stores ids and no names, so that account deletion does not rewrite it. */
export const historyEvents = pgTable(
  "history_events",
  {
    id: bigint({ mode: "number" }).primaryKey().generatedAlwaysAsIdentity(),
    pencilId: uuid()
      .notNull()
      .references(() => pencils.id),
    type: text().$type<HistoryEventType>().notNull(),
    actorUserId: uuid().references(() => users.id),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.pencilId, table.id)],
);
