import { formatPencilRank, isPencilOpen } from "@dailies/rules/pencils";

import type { NotificationContent, Template, TemplateValues } from "../template";
import { buildOfferContent, describeExpiry } from "./pencils";

function buildContent(values: TemplateValues, title: string, advice: string): NotificationContent {
  const { jobTitle, dates, pencilId, pencilStatus } = values;
  const isOpen = pencilStatus !== null && isPencilOpen(pencilStatus);
  return {
    title,
    body: `${jobTitle} · ${dates}. ${isOpen ? advice : describeExpiry(values)}`,
    path: `/pencils/${pencilId}`,
    action: "View the pencil",
    isStale: !isOpen,
  };
}

export const negotiationTemplates = {
  pencil_moved_up: (values) =>
    buildContent(
      values,
      `Your pencil on ${values.crewName} has moved up`,
      `You now have ${formatPencilRank(values.pencil?.announcedRank ?? 1)}.`,
    ),
  pencil_challenged: (values) =>
    buildContent(
      values,
      `Another production is about to book ${values.crewName}`,
      "Confirm and pay, or release your pencil.",
    ),
  pencil_countered: (values) =>
    buildContent(
      values,
      `${values.crewName} has suggested changes`,
      "See the days and rate they can do.",
    ),
  counter_offer_accepted: (values) =>
    buildOfferContent(values, `${values.companyName} has offered your terms`),
  renewal_requested: (values) =>
    buildContent(
      values,
      `${values.companyName} has asked for more time`,
      "Extend the pencil, or keep its expiry.",
    ),
  renewal_accepted: (values) =>
    buildContent(values, `${values.crewName} has extended your pencil`, describeExpiry(values)),
  renewal_declined: (values) =>
    buildContent(values, `${values.crewName} cannot extend your pencil`, describeExpiry(values)),
} satisfies Record<string, Template>;
