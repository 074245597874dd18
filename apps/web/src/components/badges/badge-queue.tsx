import { useState } from "react";

import { CardList } from "@/components/ui/card";
import type { PendingBadge } from "@dailies/api/types.gen";
import { useNow } from "@dailies/client/time/hooks";
import { BADGE_NAMES } from "@dailies/rules/badges";
import { formatInstant } from "@dailies/rules/date-format";

import { BadgeReview } from "./badge-review";

export function BadgeQueue({ badges }: { badges: PendingBadge[] }) {
  const now = useNow();
  const [selectedId, setSelectedId] = useState("");
  // Ids are in upload order, so a decided upload gives way to the one after it.
  const selectedBadge = badges.find(({ id }) => id >= selectedId) ?? badges[0];
  if (!selectedBadge) return null;
  const selectedIndex = badges.indexOf(selectedBadge);

  function moveSelection(offset: number) {
    const badge = badges[selectedIndex + offset];
    if (badge) setSelectedId(badge.id);
  }

  return (
    <>
      <BadgeReview key={selectedBadge.id} badge={selectedBadge} onMove={moveSelection} />
      <h2 className="eyebrow text-muted mt-4">Waiting, oldest first</h2>
      <CardList aria-label="Waiting documents">
        {badges.map(({ id, crew, type, uploadedAt }) => (
          <li key={id}>
            <button
              type="button"
              aria-current={id === selectedBadge.id || undefined}
              className="hover:bg-raised aria-[current]:border-primary aria-[current]:bg-raised flex min-h-11 w-full flex-wrap items-center gap-x-3 border-l-2 border-transparent px-4 py-2 text-left"
              onClick={() => {
                setSelectedId(id);
                window.scrollTo({ top: 0 });
              }}
            >
              <span className="min-w-0 font-semibold">{crew.displayName}</span>
              <span className="text-muted grow">{BADGE_NAMES[type]}</span>
              <span className="text-muted text-[0.8125rem] max-sm:w-full">
                {formatInstant(new Date(uploadedAt), now)}
              </span>
            </button>
          </li>
        ))}
      </CardList>
    </>
  );
}
