import { IconPencil } from "@tabler/icons-react";

import { ButtonLink } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { useUrgentHoldPrompt } from "@dailies/client/home/urgent-hold";

export function UrgentHoldPrompt() {
  const prompt = useUrgentHoldPrompt();
  if (!prompt) return null;
  const action = (
    <ButtonLink to="/pencils/$id" params={{ id: prompt.pencilId }} size="sm">
      View hold
    </ButtonLink>
  );
  return (
    <Notice tone="primary" icon={IconPencil} action={action} className="mb-4">
      <strong className="font-semibold">{prompt.title}.</strong> {prompt.description}
    </Notice>
  );
}
