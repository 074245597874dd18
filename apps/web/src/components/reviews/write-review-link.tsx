import { type ButtonProps, ButtonLink } from "@/components/ui/button";
import { REVIEW_LABELS } from "@dailies/client/reviews/labels";

interface WriteReviewLinkProps extends Pick<ButtonProps, "variant" | "size"> {
  bookingId: string;
}

export function WriteReviewLink({ bookingId, ...style }: WriteReviewLinkProps) {
  return (
    <ButtonLink to="/bookings/$id/review" params={{ id: bookingId }} {...style}>
      {REVIEW_LABELS.write}
    </ButtonLink>
  );
}
