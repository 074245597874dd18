import { tzOffset } from "@date-fns/tz";
import ICAL from "ical.js";
import { findIana, findIanaAliases } from "windows-iana";

import { DAY_MS, type IsoDate, MINUTE_MS, toIsoDate } from "@dailies/rules/dates";
import { toLondonDate, toLondonInstant } from "@dailies/rules/london-time";

/** Converts a wall-clock time, encoded as if it were UTC, to epoch milliseconds. */
type ZoneConverter = (wallMs: number) => number;

export interface EventTime {
  /** The wall-clock time as written, encoded as if it were UTC. */
  wallMs: number;
  isDate: boolean;
  isUtc: boolean;
  toEpochMs: ZoneConverter;
}

function convertLondonTime(wallMs: number): number {
  const text = new Date(wallMs).toISOString();
  return toLondonInstant(text.slice(0, 10), text.slice(11, 16)).getTime();
}

function createIanaConverter(zoneName: string): ZoneConverter {
  // Most events are in London, and `tzOffset` is slow enough to matter for a large file.
  if (zoneName === "Europe/London") return convertLondonTime;
  const getOffsetMs = (epochMs: number) => tzOffset(zoneName, new Date(epochMs)) * MINUTE_MS;
  // The previous day's offset gives an estimate, and the offset at that estimate is the true one.
  return (wallMs) => wallMs - getOffsetMs(wallMs - getOffsetMs(wallMs - DAY_MS));
}

/**
 * A known name wins over the file's VTIMEZONE, which can be missing or cover too few years. An
 * unknown name with no definition is read like a floating time.
 */
function createZoneConverter(calendar: ICAL.Component, tzid: string): ZoneConverter {
  const zoneName = findIanaAliases(tzid)[0] ?? findIana(tzid, "001")[0];
  if (zoneName) return createIanaConverter(zoneName);

  const definition = calendar.getTimeZoneByID(tzid);
  if (!definition) return convertLondonTime;
  return (wallMs) =>
    wallMs - definition.utcOffset(ICAL.Time.fromJSDate(new Date(wallMs), true)) * 1000;
}

export type TimeReader = ReturnType<typeof createTimeReader>;

/** A floating time takes `floatingZone`, which defaults to London. */
export function createTimeReader(calendar: ICAL.Component) {
  const convertersByTzid = new Map<string, ZoneConverter>();

  function getConverter(tzid: string): ZoneConverter {
    const converter = convertersByTzid.get(tzid) ?? createZoneConverter(calendar, tzid);
    convertersByTzid.set(tzid, converter);
    return converter;
  }

  return function readTime(
    property: ICAL.Property,
    value: unknown = property.getFirstValue(),
    floatingZone: ZoneConverter = convertLondonTime,
  ): EventTime {
    if (!(value instanceof ICAL.Time)) {
      throw new TypeError(`Property ${property.name} is not a DATE or DATE-TIME`);
    }
    const { year, month, day, hour, minute, second, isDate } = value;
    const wallMs = Date.UTC(year, month - 1, day, hour, minute, second);
    if (value.zone === ICAL.Timezone.utcTimezone) {
      return { wallMs, isDate, isUtc: true, toEpochMs: (utcMs) => utcMs };
    }
    const tzid = property.getFirstParameter("tzid");
    return { wallMs, isDate, isUtc: false, toEpochMs: tzid ? getConverter(tzid) : floatingZone };
  };
}

export function getEpochMs({ wallMs, toEpochMs }: EventTime): number {
  return toEpochMs(wallMs);
}

/** Returns the date as written or, for a UTC time, the date in London. */
export function getLocalDate({ wallMs, isUtc }: EventTime): IsoDate {
  const date = new Date(wallMs);
  return isUtc ? toLondonDate(date) : toIsoDate(date.getTime());
}
