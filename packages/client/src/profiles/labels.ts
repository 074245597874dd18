import type { Profile } from "@dailies/api/types.gen";
import { LIMITS } from "@dailies/rules/limits";
import { formatRate } from "@dailies/rules/money";
import { getGradeName } from "@dailies/rules/roles";

export const PROFILE_LABELS = {
  title: "Your profile",
  description: "Productions find you by your grade, rate and how far you travel.",
  edit: "Edit profile",
  updateRate: "Update day rate",
  showreel: "Showreel",
  homePostcode: "Home postcode",
  travelRadius: "Travel radius in miles",
  addKit: "Add kit",
  tradingName: "Trading name",
  tradingAddress: "Trading address",
  vatNumber: "VAT number",
  submitLabel: "Save profile",
  savedMessage: "Profile saved",
};

export const PROFILE_SECTIONS = {
  about: { title: "About you", description: "Your name as it appears on a call sheet." },
  work: {
    title: "Your work",
    description: "You receive your full rate. Dailies takes nothing from it.",
  },
  travel: {
    title: "Travel",
    description: "Productions see your town and distance, never your postcode.",
  },
  kit: {
    title: "Kit",
    description:
      "What you can bring. Give an item a daily hire and productions can add it to a pencil.",
  },
  invoicing: {
    title: "Invoicing",
    description:
      "Optional details for the invoices that Dailies writes for you. Without an address they show only your town, and most accountants need the full one.",
  },
};

export const PROFILE_HINTS = {
  showreelUrl: "A link, such as vimeo.com/123.",
  travelRadiusMiles: `${LIMITS.minTravelRadiusMiles} to ${LIMITS.maxTravelRadiusMiles} miles. You’ll see jobs within it.`,
  vatNumber: "With a VAT number, VAT is added to your bookings and paid to you.",
};

/** Returns the prompt for a day rate that a raised minimum has overtaken, or null. */
export function getRatePrompt({ dayRatePence, minDayRatePence, grade }: Profile): string | null {
  if (minDayRatePence === null || dayRatePence >= minDayRatePence) return null;
  return `Your day rate of ${formatRate(dayRatePence)} is now below the minimum of ${formatRate(minDayRatePence)} for ${getGradeName(grade)}.`;
}
