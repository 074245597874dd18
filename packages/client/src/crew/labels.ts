import type { CrewCard, CrewProfile, KitItem } from "@dailies/api/types.gen";
import { formatDistance } from "@dailies/rules/distance";
import { formatRate } from "@dailies/rules/money";
import { getDepartmentName, getGradeName } from "@dailies/rules/roles";

import { ROLE_LABELS } from "../roles/labels";
import { countActiveFilters, type CrewSearchFilters } from "./filters";

export const CREW_LABELS = {
  crew: "Crew",
  availability: "Availability",
  clearFilters: "Clear filters",
  contact: "Contact",
  filters: "Filters",
  kit: "Kit",
  maxRate: "Maximum rate",
  order: "Best match first",
  postcodeFilter: "Near postcode",
  queryFilter: "Name or role",
  searchAll: "Search all crew",
  showMoreKit: "Show more kit",
  showreel: "Showreel",
  viewCrewProfile: "View crew profile",
};

export const NO_FILTERED_CREW = {
  title: "Nobody matches these filters",
  description: "Remove a filter to see more crew.",
};

/** Returns the text for a list that `filters` leave empty, and for the button that clears them. */
export function getNoMatchesText(filters: CrewSearchFilters) {
  if (filters.query !== undefined && countActiveFilters(filters) === 1) {
    return {
      title: "Nobody has that name or role",
      description: "Check the spelling, or try fewer words.",
      clearLabel: "Clear search",
    };
  }
  return { ...NO_FILTERED_CREW, clearLabel: CREW_LABELS.clearFilters };
}

export const NO_SUGGESTED_CREW = {
  title: "No crew in range yet",
  description: "Nobody in this department travels to this location. Try searching further afield.",
};

export const NO_CREW = {
  title: "No crew have joined yet",
  description: "Post a job, and crew will find it as they sign up.",
};

/** The number of kit items listed before "Show more". */
export const INITIAL_KIT_COUNT = 6;

export const NO_KIT_TEXT = "No kit listed.";
export const NO_BADGES_TEXT = "No verified badges yet.";
export const HIDDEN_CONTACT_TEXT = "Phone and e-mail appear once a booking is paid.";

/** Example: "1st AC · Watford · 9 miles". */
export function describeCrew({ grade, town, distanceMiles }: CrewCard): string {
  const parts = [getGradeName(grade), town];
  if (distanceMiles !== null) parts.push(formatDistance(distanceMiles));
  return parts.join(" · ");
}

export function formatKitHire({ dailyHirePence }: KitItem): string {
  return dailyHirePence ? `${formatRate(dailyHirePence)} a day` : "No hire charge";
}

export function listKitDetails({ kit }: CrewCard) {
  return kit.map((item) => ({ label: item.name, value: formatKitHire(item) }));
}

export function listCrewDetails(crew: CrewProfile) {
  return [
    { label: ROLE_LABELS.department, value: getDepartmentName(crew.department) },
    { label: ROLE_LABELS.grade, value: getGradeName(crew.grade) },
    { label: ROLE_LABELS.dayRate, value: formatRate(crew.dayRatePence) },
    { label: "Based in", value: crew.town },
    { label: "Travels", value: `Up to ${formatDistance(crew.travelRadiusMiles)}` },
  ];
}

/** Example: "vimeo.com/123". */
export function formatShowreelUrl(url: string): string {
  return url.replace(/^https?:\/\/(?:www\.)?/, "").replace(/\/$/, "");
}
