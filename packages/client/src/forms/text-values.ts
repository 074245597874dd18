import { formatRate, parsePounds } from "@dailies/rules/money";

// Blank text parses to null. Invalid text parses to NaN, which an optional schema also refuses.

export function parseMoneyText(text: string): number | null {
  return text.trim() === "" ? null : (parsePounds(text) ?? Number.NaN);
}

export function parseIntegerText(text: string): number | null {
  if (text.trim() === "") return null;
  return /^\d+$/.test(text.trim()) ? Number(text) : Number.NaN;
}

/** Formats `pence` as the initial text of a money field, which draws its own pound sign. */
export function formatMoneyText(pence: number | null | undefined): string {
  return pence === null || pence === undefined ? "" : formatRate(pence).replace("£", "");
}

const TIME_24_HOUR = /^(\d{1,2})[:.]?(\d{2})$/;
const TIME_12_HOUR = /^(0?[1-9]|1[0-2])(?:[:.]?(\d{2}))? ?([ap])m$/;

/** Converts "7:30", "0730" and "7.30am" to "07:30". Other text is left for the schema to refuse. */
export function normaliseTimeText(text: string): string {
  const time = text.trim().toLowerCase();
  const [, hours, minutes = "00", period] =
    TIME_24_HOUR.exec(time) ?? TIME_12_HOUR.exec(time) ?? [];
  if (hours === undefined) return time;
  const hour = period ? (Number(hours) % 12) + (period === "p" ? 12 : 0) : Number(hours);
  return `${String(hour).padStart(2, "0")}:${minutes}`;
}
