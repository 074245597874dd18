import { Link, type LinkOptions } from "@tanstack/react-router";
import type { ReactNode } from "react";

interface AmountRowProps {
  link: LinkOptions;
  leading?: ReactNode;
  title: string;
  amount: string;
  subtitle: string;
  /** Each wraps to the next line whole. */
  facts: string[];
  /** The status tags. */
  children: ReactNode;
}

/** A `CardList` row for a booking or an invoice. */
export function AmountRow({
  link,
  leading,
  title,
  amount,
  subtitle,
  facts,
  children,
}: AmountRowProps) {
  return (
    <li>
      <Link {...link} className="hover:bg-raised flex items-center gap-3 px-4 py-3.5">
        {leading}
        <div className="text-muted min-w-0 flex-1 text-[0.8125rem]">
          <p className="text-foreground flex justify-between gap-3 text-[0.9375rem] font-semibold">
            <span className="truncate">{title}</span>
            <span className="shrink-0 tabular-nums">{amount}</span>
          </p>
          <div className="flex flex-wrap items-center gap-x-3 gap-y-1.5">
            <div className="min-w-0 grow basis-48">
              <p className="truncate">{subtitle}</p>
              <p className="flex flex-wrap gap-x-3">
                {facts.map((fact) => (
                  <span key={fact}>{fact}</span>
                ))}
              </p>
            </div>
            <div className="flex flex-wrap gap-1.5">{children}</div>
          </div>
        </div>
      </Link>
    </li>
  );
}
