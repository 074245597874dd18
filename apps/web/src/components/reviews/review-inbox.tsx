import { IconStar } from "@tabler/icons-react";
import { useState } from "react";

import { Avatar } from "@/components/ui/avatar";
import { ButtonLink } from "@/components/ui/button";
import { CardList } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { PagedList } from "@/components/ui/paged-list";
import { RadioGroup } from "@/components/ui/radio-group";
import type { PendingReview } from "@dailies/api/types.gen";
import { BOOKING_LABELS } from "@dailies/client/bookings/labels";
import { useClient } from "@dailies/client/context";
import { usePagedList } from "@dailies/client/paging";
import { useCounterpart } from "@dailies/client/pencils/parties";
import {
  describePendingReview,
  EMPTY_REVIEW_TEXTS,
  REVIEW_LABELS,
  REVIEW_VIEWS,
  type ReviewView,
} from "@dailies/client/reviews/labels";
import { getOwnReviewsQuery, getPendingReviewsQuery } from "@dailies/client/reviews/queries";
import { useToday } from "@dailies/client/time/hooks";

import { ReviewList } from "./review-item";
import { WriteReviewLink } from "./write-review-link";

function PendingRow({ pending }: { pending: PendingReview }) {
  const counterpart = useCounterpart(pending);
  const today = useToday();
  return (
    <li className="flex flex-wrap items-center gap-3 px-4.5 py-3.5">
      <Avatar {...counterpart} />
      <div className="min-w-0 grow basis-44">
        <p className="text-[0.9375rem] font-semibold">{counterpart.name}</p>
        <p className="text-muted text-[0.8125rem]">{describePendingReview(pending, today)}</p>
      </div>
      <WriteReviewLink bookingId={pending.bookingId} size="sm" />
    </li>
  );
}

function PendingReviews() {
  const list = usePagedList(getPendingReviewsQuery(useClient()));
  const action = <ButtonLink to="/bookings">{BOOKING_LABELS.viewAll}</ButtonLink>;
  return (
    <PagedList
      list={list}
      empty={<EmptyState icon={IconStar} action={action} {...EMPTY_REVIEW_TEXTS.pending} />}
    >
      {(items) => (
        <CardList aria-label="Reviews to write">
          {items.map((pending) => (
            <PendingRow key={pending.bookingId} pending={pending} />
          ))}
        </CardList>
      )}
    </PagedList>
  );
}

function OwnReviews({ view }: { view: "received" | "written" }) {
  const list = usePagedList(getOwnReviewsQuery(useClient(), view));
  return (
    <PagedList list={list} empty={<EmptyState icon={IconStar} {...EMPTY_REVIEW_TEXTS[view]} />}>
      {(reviews) => (
        <ReviewList reviews={reviews} shownParty={view === "written" ? "subject" : "author"} />
      )}
    </PagedList>
  );
}

export function ReviewInbox() {
  const [view, setView] = useState<ReviewView>("pending");
  return (
    <div className="flex flex-col gap-3.5">
      <RadioGroup
        aria-label={REVIEW_LABELS.views}
        options={REVIEW_VIEWS}
        value={view}
        onValueChange={setView}
        className="sm:self-start"
      />
      {view === "pending" ? <PendingReviews /> : <OwnReviews view={view} />}
    </div>
  );
}
