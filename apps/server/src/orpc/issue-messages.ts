import type * as z from "zod";

import { capitalise } from "@dailies/rules/text";

/** Converts the last key of `path` to words: `["kit", 0, "dayRatePence"]` is "Day rate pence". */
function formatFieldLabel(path: PropertyKey[]): string {
  const key = path.findLast((segment) => typeof segment === "string") ?? "theRequest";
  return capitalise(key.replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`));
}

/** Builds a user-facing sentence for an issue whose schema declares no message. */
export function formatIssueMessage(issue: z.core.$ZodRawIssue): string {
  const label = formatFieldLabel(issue.path ?? []);
  if (issue.input === undefined) return `${label} is required.`;
  if (issue.code === "too_big") return `${label} is over the limit of ${issue.maximum}.`;
  if (issue.code === "too_small") return `${label} is under the minimum of ${issue.minimum}.`;
  return `${label} is not valid.`;
}
