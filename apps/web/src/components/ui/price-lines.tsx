import { cn } from "@/lib/cn";
import { formatMoney } from "@dailies/rules/money";

interface PriceLine {
  label: string;
  /** Null shows as "None". */
  pence: number | null;
}

interface PriceLinesProps {
  /** Groups of lines, with a rule after each group. */
  groups: readonly (readonly PriceLine[])[];
  totalPence: number;
  totalLabel?: string;
  size?: "md" | "lg";
  className?: string;
}

export function PriceLines({
  groups,
  totalPence,
  totalLabel = "Total",
  size = "md",
  className,
}: PriceLinesProps) {
  const isLarge = size === "lg";
  return (
    <div className={className}>
      {groups.map((lines, groupIndex) => (
        <dl
          key={groupIndex}
          className={cn(
            "border-b",
            isLarge ? "mb-3.5 space-y-3 pb-3.5" : "mb-2.5 space-y-1.5 pb-2.5",
          )}
        >
          {lines.map(({ label, pence }, lineIndex) => (
            <div key={lineIndex} className="flex justify-between gap-4">
              <dt className="text-muted min-w-0">{label}</dt>
              <dd className="shrink-0 tabular-nums">
                {pence === null ? "None" : formatMoney(pence)}
              </dd>
            </div>
          ))}
        </dl>
      ))}
      <dl className="flex items-center justify-between gap-4 font-semibold">
        <dt>{totalLabel}</dt>
        <dd className={cn("tabular-nums", isLarge && "font-display text-3xl font-normal")}>
          {formatMoney(totalPence)}
        </dd>
      </dl>
    </div>
  );
}
