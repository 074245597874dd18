import { cn } from "@/lib/cn";
import { formatLineAmount, type PriceTable } from "@dailies/client/payments/price-lines";
import { formatMoney } from "@dailies/rules/money";

interface PriceLinesProps extends PriceTable {
  size?: "md" | "lg";
  className?: string;
}

export function PriceLines({
  groups,
  totalPence,
  totalLabel,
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
          {lines.map((line, lineIndex) => (
            <div key={lineIndex} className="flex justify-between gap-4">
              <dt className="text-muted min-w-0">{line.label}</dt>
              <dd className="shrink-0 tabular-nums">{formatLineAmount(line)}</dd>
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
