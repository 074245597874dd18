import { MAX_STARS } from "@dailies/rules/reviews";
import { formatCount } from "@dailies/rules/text";

export const UNRATED_LABEL = "New";

export function formatRating(average: number): string {
  return average.toFixed(1);
}

export function describeRating(average: number, count: number): string {
  return `Rated ${formatRating(average)} out of ${MAX_STARS} from ${formatCount(count, "review")}`;
}
