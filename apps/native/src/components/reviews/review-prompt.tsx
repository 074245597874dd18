import IconStar from "@tabler/icons-react-native/IconStar";

import { Icon } from "@/components/ui/icon";
import { LinkRow } from "@/components/ui/link-row";
import { REVIEW_LABELS } from "@dailies/client/reviews/labels";
import { useReviewPrompt } from "@dailies/client/reviews/prompt";

export function ReviewPrompt() {
  const prompt = useReviewPrompt();
  if (!prompt) return null;
  return (
    <LinkRow
      href={`/bookings/${prompt.bookingId}/review`}
      leading={<Icon icon={IconStar} color="primary" size={22} />}
      title={REVIEW_LABELS.write}
      subtitle={prompt.text}
    />
  );
}
