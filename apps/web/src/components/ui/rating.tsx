import { IconStarFilled } from "@tabler/icons-react";

import { formatCount } from "@dailies/rules/text";

export function Rating({ average, count }: { average: number; count: number }) {
  if (count === 0) return <span className="text-muted text-[0.8125rem] font-normal">New</span>;
  return (
    <span className="relative text-[0.8125rem] font-normal whitespace-nowrap">
      <span className="sr-only">
        Rated {average.toFixed(1)} out of 5 from {formatCount(count, "review")}
      </span>
      <span aria-hidden>
        <IconStarFilled className="text-primary mr-1 inline size-3 align-[-1px]" />
        <span className="text-foreground">{average.toFixed(1)}</span>{" "}
        <span className="text-muted">({count})</span>
      </span>
    </span>
  );
}
