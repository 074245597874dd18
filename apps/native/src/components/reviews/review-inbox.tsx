import IconStar from "@tabler/icons-react-native/IconStar";
import { router } from "expo-router";
import { useState } from "react";

import { Avatar } from "@/components/ui/avatar";
import { Button } from "@/components/ui/button";
import { Chip, ChipGroup } from "@/components/ui/chip";
import { EmptyState } from "@/components/ui/empty-state";
import { LinkRow } from "@/components/ui/link-row";
import { ListScreen } from "@/components/ui/list-screen";
import type { ScreenProps } from "@/components/ui/screen";
import { SkeletonRows } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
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

import { ReviewItem } from "./review-item";

function PendingRow({ pending }: { pending: PendingReview }) {
  const counterpart = useCounterpart(pending);
  const today = useToday();
  return (
    <LinkRow
      href={`/bookings/${pending.bookingId}/review`}
      leading={<Avatar {...counterpart} />}
      title={counterpart.name}
      subtitle={describePendingReview(pending, today)}
      trailing={false}
    >
      <Text variant="strong" className="text-primary text-sm">
        {REVIEW_LABELS.write}
      </Text>
    </LinkRow>
  );
}

function PendingReviews(screen: ScreenProps) {
  const list = usePagedList(getPendingReviewsQuery(useClient()));
  const action = (
    <Button
      label={BOOKING_LABELS.viewAll}
      role="link"
      variant="secondary"
      size="small"
      onPress={() => router.navigate("/bookings")}
    />
  );
  return (
    <ListScreen
      {...screen}
      list={list}
      getKey={(pending) => pending.bookingId}
      renderItem={(pending) => <PendingRow pending={pending} />}
      skeleton={<SkeletonRows hasAvatar />}
      empty={<EmptyState icon={IconStar} action={action} {...EMPTY_REVIEW_TEXTS.pending} />}
    />
  );
}

function OwnReviews({ view, ...screen }: ScreenProps & { view: "received" | "written" }) {
  const list = usePagedList(getOwnReviewsQuery(useClient(), view));
  return (
    <ListScreen
      {...screen}
      list={list}
      getKey={(review) => review.id}
      renderItem={(review) => (
        <ReviewItem review={review} shownParty={view === "written" ? "subject" : "author"} />
      )}
      skeleton={<SkeletonRows hasAvatar />}
      empty={<EmptyState icon={IconStar} {...EMPTY_REVIEW_TEXTS[view]} />}
    />
  );
}

export function ReviewInbox({ children, ...screen }: ScreenProps) {
  const [view, setView] = useState<ReviewView>("pending");
  const controls = (
    <>
      {children}
      <ChipGroup label={REVIEW_LABELS.views} role="radiogroup">
        {REVIEW_VIEWS.map(({ value, label }) => (
          <Chip
            key={value}
            role="radio"
            label={label}
            value={value === view}
            onChange={() => setView(value)}
          />
        ))}
      </ChipGroup>
    </>
  );
  if (view === "pending") return <PendingReviews {...screen}>{controls}</PendingReviews>;
  return (
    <OwnReviews {...screen} view={view}>
      {controls}
    </OwnReviews>
  );
}
