import { IconStar } from "@tabler/icons-react";

import { Notice } from "@/components/ui/notice";
import { useReviewPrompt } from "@dailies/client/reviews/prompt";

import { WriteReviewLink } from "./write-review-link";

export function ReviewPrompt({ className }: { className?: string }) {
  const prompt = useReviewPrompt();
  if (!prompt) return null;
  return (
    <Notice
      tone="primary"
      icon={IconStar}
      className={className}
      action={<WriteReviewLink bookingId={prompt.bookingId} size="sm" />}
    >
      {prompt.text}
    </Notice>
  );
}
