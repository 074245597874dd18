import { Link } from "@tanstack/react-router";
import { type ReactNode, useRef } from "react";

import { ConfirmationLabel } from "@/components/diary/confirmation-label";
import { OfferDialog } from "@/components/pencils/offer-dialog";
import { Avatar } from "@/components/ui/avatar";
import { ButtonLink } from "@/components/ui/button";
import { Rating } from "@/components/ui/rating";
import { StatusTag } from "@/components/ui/status-tag";
import type { CrewCard, Pencil } from "@dailies/api/types.gen";
import { describeCrew } from "@dailies/client/crew/labels";
import { PENCIL_LABELS } from "@dailies/client/pencils/labels";
import { formatRate } from "@dailies/rules/money";

import { AvailabilitySummary } from "./availability-summary";
import { VerifiedBadges } from "./verified-badges";

interface CrewRowProps {
  crew: CrewCard;
  jobId?: string;
  /** True when the crew member has an open pencil on the job. */
  isPencilled?: boolean;
  /** A pencil that leaves no date to offer. A link to it replaces the Pencil button. */
  coveringPencil?: Pencil;
  canPencil: boolean;
  /** Rendered across the bottom of the row. */
  children?: ReactNode;
}

export function CrewRow({
  crew,
  jobId,
  isPencilled,
  coveringPencil,
  canPencil,
  children,
}: CrewRowProps) {
  const { userId, displayName } = crew;
  // An offer unmounts the Pencil button, so the focus needs another target in the row.
  const profileLinkRef = useRef<HTMLAnchorElement>(null);
  return (
    <li
      aria-label={displayName}
      className="flex flex-wrap items-center gap-x-4 gap-y-3 px-4 py-3.5"
    >
      <div className="flex min-w-0 flex-1 items-center gap-3">
        <Avatar id={userId} name={displayName} photoUrl={crew.photoUrl} />
        <div className="min-w-0">
          <Link
            ref={profileLinkRef}
            to="/crew/$userId"
            params={{ userId }}
            search={{ jobId }}
            className="mr-2 text-[0.9375rem] font-semibold underline-offset-4 hover:underline"
          >
            {displayName}
          </Link>
          <span className="mr-2">
            <Rating average={crew.ratingAvg} count={crew.ratingCount} />
          </span>
          {isPencilled && (
            <StatusTag tone="primary" className="py-0.5">
              {PENCIL_LABELS.ownPencil}
            </StatusTag>
          )}
          <div className="text-muted flex flex-wrap items-center gap-x-2 text-[0.8125rem]">
            {describeCrew(crew)}
            <VerifiedBadges types={crew.verifiedBadges} />
          </div>
          <ConfirmationLabel confirmedAt={crew.diaryConfirmedAt} />
        </div>
      </div>
      <div className="order-2 w-full sm:pl-13.5 lg:group-data-columns:order-none lg:group-data-columns:w-auto lg:group-data-columns:pl-0">
        <AvailabilitySummary days={crew.availability} />
      </div>
      <span className="text-right font-semibold tabular-nums sm:min-w-16">
        {formatRate(crew.dayRatePence)}
      </span>
      <div className="grid w-full empty:hidden max-sm:order-2 sm:w-26 sm:group-data-actions:empty:grid">
        {coveringPencil && (
          <ButtonLink
            to="/pencils/$id"
            params={{ id: coveringPencil.id }}
            size="sm"
            className="px-0"
          >
            {PENCIL_LABELS.view}
          </ButtonLink>
        )}
        {canPencil && !coveringPencil && (
          <OfferDialog
            crew={crew}
            jobId={jobId}
            size="sm"
            onOffered={() => profileLinkRef.current?.focus()}
          />
        )}
      </div>
      {children && <div className="order-2 w-full sm:pl-13.5">{children}</div>}
    </li>
  );
}
