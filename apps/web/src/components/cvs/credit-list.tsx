import type { ReactNode } from "react";

import { Button } from "@/components/ui/button";
import type { Credit } from "@dailies/api/types.gen";
import { CV_LABELS, describeCredit, INITIAL_CREDIT_COUNT } from "@dailies/client/cvs/labels";
import { useVisibleItems } from "@dailies/client/use-visible-items";

interface CreditListProps {
  credits: Credit[];
  renderActions?: (credit: Credit) => ReactNode;
}

export function CreditList({ credits, renderActions }: CreditListProps) {
  const { visibleItems, hasMore, showMore } = useVisibleItems(credits, INITIAL_CREDIT_COUNT);
  if (credits.length === 0) return <p className="text-muted">{CV_LABELS.noCredits}</p>;
  return (
    <>
      <ul className="divide-y">
        {visibleItems.map((credit) => (
          <li key={credit.id} className="flex items-start py-2.5 first:pt-0 last:pb-0">
            <span className="text-muted w-12 shrink-0 tabular-nums">{credit.year}</span>
            <div className="min-w-0 flex-1">
              <p className="font-semibold">{credit.title}</p>
              <p className="text-muted text-[0.8125rem]">{describeCredit(credit)}</p>
            </div>
            {renderActions?.(credit)}
          </li>
        ))}
      </ul>
      {hasMore && (
        <Button variant="ghost" size="sm" onClick={showMore}>
          {CV_LABELS.showMoreCredits}
        </Button>
      )}
    </>
  );
}
