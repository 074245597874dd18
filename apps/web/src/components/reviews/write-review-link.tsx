import { type ButtonProps, ButtonLink } from "@/components/ui/button";

interface WriteReviewLinkProps extends Pick<ButtonProps, "variant" | "size"> {
  bookingId: string;
}

export function WriteReviewLink({ bookingId, ...style }: WriteReviewLinkProps) {
  return (
    <ButtonLink to="/bookings/$id/review" params={{ id: bookingId }} {...style}>
      Write a review
    </ButtonLink>
  );
}
