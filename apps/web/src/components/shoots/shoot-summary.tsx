import type { ReactNode } from "react";

import { cn } from "@/lib/cn";
import type { Pencil } from "@dailies/api/types.gen";
import { COMMON_LABELS } from "@dailies/client/common-labels";
import { CREW_LABELS } from "@dailies/client/crew/labels";
import type { Grid } from "@dailies/client/shoots/grid";
import { summariseProgress } from "@dailies/client/shoots/grid-labels";
import { SHOOT_LABELS } from "@dailies/client/shoots/labels";
import { useCountdown, useNow } from "@dailies/client/time/hooks";
import { formatExpiry } from "@dailies/rules/date-format";
import { formatMoney } from "@dailies/rules/money";

import { CELL_STYLES } from "./cell-styles";

interface FigureProps {
  label: string;
  value: ReactNode;
  className?: string;
  children: ReactNode;
}

function Figure({ label, value, className, children }: FigureProps) {
  return (
    <div className={cn("bg-card grow basis-36 px-4.5 py-3.5", className)}>
      <dt className="eyebrow text-muted">{label}</dt>
      <dd className="font-display mt-0.5 text-2xl whitespace-nowrap sm:text-[1.75rem]/9">
        {value}
      </dd>
      <dd className="text-muted mt-0.5 text-[0.8125rem] wrap-anywhere">{children}</dd>
    </div>
  );
}

function Progress({ grid }: { grid: Grid }) {
  const { headline, segments } = summariseProgress(grid);
  const value = (
    <span className="flex items-center gap-4">
      {headline}
      <span aria-hidden className="flex h-3.5 flex-1 gap-0.5">
        {segments.map(({ state, count }) => (
          <span
            key={state}
            style={{ flexGrow: count }}
            className={cn(
              "rounded-sm duration-500 motion-safe:transition-[flex-grow]",
              CELL_STYLES[state].className,
            )}
          />
        ))}
      </span>
    </span>
  );
  return (
    <Figure label={CREW_LABELS.crew} value={value} className="basis-full lg:basis-88">
      <ul className="flex flex-wrap gap-x-3.5 gap-y-1">
        {segments.map(({ state, label }) => {
          const { icon: StateIcon, className } = CELL_STYLES[state];
          return (
            <li key={state} className="flex items-center gap-1.5">
              <StateIcon aria-hidden className={cn("size-4 rounded-sm p-0.5", className)} />
              {label}
            </li>
          );
        })}
      </ul>
    </Figure>
  );
}

function NextExpiry({ pencil }: { pencil: Pencil }) {
  const { label } = useCountdown(pencil.expiresAt);
  const expiry = formatExpiry(new Date(pencil.expiresAt), useNow());
  return (
    <Figure label="Next expiry" value={label} className="basis-56">
      {pencil.crew.displayName} · {expiry}
    </Figure>
  );
}

export function ShootSummary({ grid }: { grid: Grid }) {
  return (
    <dl className="rounded-card bg-line mb-4 flex flex-wrap gap-px overflow-hidden border">
      <Progress grid={grid} />
      <Figure
        label={SHOOT_LABELS.committed}
        value={formatMoney(grid.committedPence)}
        className="text-booked"
      >
        Paid, with commission
      </Figure>
      <Figure
        label={SHOOT_LABELS.pencilled}
        value={formatMoney(grid.pencilledPence)}
        className="text-primary"
      >
        If first choices are booked
      </Figure>
      {grid.nextToExpire ? (
        <NextExpiry pencil={grid.nextToExpire} />
      ) : (
        <Figure label="Next expiry" value={COMMON_LABELS.none} className="basis-56">
          No open pencils
        </Figure>
      )}
    </dl>
  );
}
