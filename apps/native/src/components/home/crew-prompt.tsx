import { PushPrompt } from "@/components/alert-prefs/push-prompt";
import { usePushPrompt } from "@/components/alert-prefs/use-push-prompt";
import { CvPrompt } from "@/components/cvs/cv-prompt";
import { ConfirmationCard } from "@/components/diary/confirmation-card";
import { ReviewPrompt } from "@/components/reviews/review-prompt";
import { useDiaryConfirmation } from "@dailies/client/diary/confirmation";
import { useReviewPrompt } from "@dailies/client/reviews/prompt";

/** Shows at most one optional prompt. Those that one tap answers come first. */
export function CrewPrompt() {
  const pushPrompt = usePushPrompt();
  const confirmation = useDiaryConfirmation();
  const reviewPrompt = useReviewPrompt();

  if (pushPrompt.isVisible) {
    return (
      <PushPrompt
        reason="Get new jobs, pencils and messages the moment they arrive."
        onAnswer={pushPrompt.dismissPrompt}
      />
    );
  }
  if (confirmation?.isStale) return <ConfirmationCard />;
  return reviewPrompt ? <ReviewPrompt /> : <CvPrompt />;
}
