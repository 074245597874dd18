import IconStar from "@tabler/icons-react-native/IconStar";

import { Icon } from "@/components/ui/icon";
import { LinkRow } from "@/components/ui/link-row";
import { useReviewPrompt } from "@dailies/client/reviews/prompt";

export function ReviewPrompt() {
  const prompt = useReviewPrompt();
  if (!prompt) return null;
  return (
    <LinkRow
      href={`/bookings/${prompt.bookingId}/review`}
      leading={<Icon icon={IconStar} color="primary" size={22} />}
      title="Write a review"
      subtitle={prompt.text}
    />
  );
}
