import { IconStar, IconStarFilled } from "@tabler/icons-react";

import { cn } from "@/lib/cn";
import { formatStars, STAR_OPTIONS } from "@dailies/client/reviews/labels";

export function Star({ isFilled, className }: { isFilled: boolean; className: string }) {
  const StarIcon = isFilled ? IconStarFilled : IconStar;
  return (
    <StarIcon
      aria-hidden
      stroke={1.5}
      className={cn(isFilled ? "text-primary" : "text-muted", className)}
    />
  );
}

export function Stars({ stars }: { stars: number }) {
  return (
    <span className="relative flex shrink-0 gap-0.5">
      <span className="sr-only">{formatStars(stars)}</span>
      {STAR_OPTIONS.map(({ value }) => (
        <Star key={value} isFilled={value <= stars} className="size-3.5" />
      ))}
    </span>
  );
}
