import { formatInteger } from "./text";

const POUNDS_PATTERN = /^£?\s*(\d{1,3}(?:,\d{3})+|\d+)(?:\.(\d{0,2}))?$/;

/** Formats `pence` with two decimals, as in "£1,440.00". */
export function formatMoney(pence: number): string {
  const magnitude = Math.abs(pence);
  const pounds = formatInteger(Math.floor(magnitude / 100));
  const fraction = String(magnitude % 100).padStart(2, "0");
  return `${pence < 0 ? "−" : ""}£${pounds}.${fraction}`;
}

/** Formats `pence` without a zero fraction, as in "£480" or "£322.50". */
export function formatRate(pence: number): string {
  return formatMoney(pence).replace(/\.00$/, "");
}

/** Parses typed pounds ("£1,250", "450.5") to integer pence. Returns null for other input. */
export function parsePounds(text: string): number | null {
  const [, pounds, fraction = ""] = POUNDS_PATTERN.exec(text.trim()) ?? [];
  if (pounds === undefined) return null;
  return Number(pounds.replaceAll(",", "")) * 100 + Number(fraction.padEnd(2, "0"));
}
