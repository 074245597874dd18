import { ButtonLink } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { CV_PROMPT, useShouldPromptForCv } from "@dailies/client/cvs/prompt";

export function CvPrompt() {
  if (!useShouldPromptForCv()) return null;
  return (
    <Notice
      action={
        <ButtonLink to="/profile/cv" size="sm">
          {CV_PROMPT.action}
        </ButtonLink>
      }
      className="bg-card border"
    >
      {CV_PROMPT.description}
    </Notice>
  );
}
