import IconFileCv from "@tabler/icons-react-native/IconFileCv";

import { LinkRow } from "@/components/ui/link-row";
import { CV_PROMPT, useShouldPromptForCv } from "@dailies/client/cvs/prompt";

export function CvPrompt() {
  if (!useShouldPromptForCv()) return null;
  return (
    <LinkRow
      href="/profile/cv"
      icon={IconFileCv}
      title={CV_PROMPT.action}
      subtitle={CV_PROMPT.description}
    />
  );
}
