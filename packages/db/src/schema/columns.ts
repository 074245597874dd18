import { sql } from "drizzle-orm";
import { bigint, customType, doublePrecision, text, timestamp, uuid } from "drizzle-orm/pg-core";
import { v7 as uuidv7 } from "uuid";

/** A time-ordered primary key, so that id order is creation order. */
export const primaryId = () => uuid().primaryKey().$defaultFn(uuidv7);

export const instant = () => timestamp({ withTimezone: true, precision: 3 });

export const bytes = customType<{ data: Buffer }>({ dataType: () => "bytea" });

/** A sum of money. The largest permitted booking overflows a 32-bit integer. */
export const pence = () => bigint({ mode: "number" });

export const priceColumns = () => ({
  subtotalPence: pence().notNull(),
  vatPence: pence().notNull(),
  commissionPence: pence().notNull(),
  totalPence: pence().notNull(),
});

/** A position, also stored as a unit vector so that a radius test is one dot product. */
export const locationColumns = () => ({
  town: text().notNull(),
  lat: doublePrecision().notNull(),
  lng: doublePrecision().notNull(),
  x: doublePrecision()
    .notNull()
    .generatedAlwaysAs(sql`cosd(lat) * cosd(lng)`),
  y: doublePrecision()
    .notNull()
    .generatedAlwaysAs(sql`cosd(lat) * sind(lng)`),
  z: doublePrecision()
    .notNull()
    .generatedAlwaysAs(sql`sind(lat)`),
});
