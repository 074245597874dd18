import { Notice } from "@/components/ui/notice";
import type { Pencil } from "@dailies/api/types.gen";
import { useNegotiationNotices } from "@dailies/client/negotiations/notices";

import { StepButton } from "./step-button";

export function NegotiationNotices({ pencil }: { pencil: Pencil }) {
  return useNegotiationNotices(pencil).map(({ text, actions }) => (
    <Notice
      key={text}
      tone="primary"
      action={actions.map((action) => (
        <StepButton key={action.step} pencil={pencil} {...action} />
      ))}
    >
      {text}
    </Notice>
  ));
}
