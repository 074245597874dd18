import type { ComponentProps } from "react";

import { cn } from "@/lib/cn";

export function Card({ className, ...props }: ComponentProps<"div">) {
  return <div className={cn("rounded-card bg-card min-w-0 border p-4.5", className)} {...props} />;
}

/** A card of `<li>` rows with a line between them. */
export function CardList({ className, ...props }: ComponentProps<"ul">) {
  return (
    <ul
      className={cn(
        "rounded-card bg-card divide-y overflow-hidden border **:focus-visible:-outline-offset-2",
        className,
      )}
      {...props}
    />
  );
}
