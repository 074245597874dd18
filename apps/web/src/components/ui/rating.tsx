import { IconStarFilled } from "@tabler/icons-react";

import { describeRating, formatRating, UNRATED_LABEL } from "@dailies/client/reviews/rating";

export function Rating({ average, count }: { average: number; count: number }) {
  if (count === 0) {
    return (
      <span className="text-muted inline-block text-[0.8125rem] font-normal">{UNRATED_LABEL}</span>
    );
  }
  return (
    <span className="relative text-[0.8125rem] font-normal whitespace-nowrap">
      <span className="sr-only">{describeRating(average, count)}</span>
      <span aria-hidden>
        <IconStarFilled className="text-primary mr-1 inline size-3 align-[-1px]" />
        <span className="text-foreground">{formatRating(average)}</span>{" "}
        <span className="text-muted">({count})</span>
      </span>
    </span>
  );
}
