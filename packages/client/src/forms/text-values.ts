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

/** Converts "7:30", "7.30" and "0730" to "07:30". Other text is left for the schema to refuse. */
export function normaliseTimeText(text: string): string {
  const [, hours, minutes] = /^(\d{1,2})[:.]?(\d{2})$/.exec(text.trim()) ?? [];
  return hours === undefined ? text.trim() : `${hours.padStart(2, "0")}:${minutes}`;
}
