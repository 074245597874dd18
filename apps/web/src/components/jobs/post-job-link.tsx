import { IconPlus } from "@tabler/icons-react";

import { ButtonLink } from "@/components/ui/button";
import { JOB_LABELS } from "@dailies/client/jobs/labels";

export function PostJobLink() {
  return (
    <ButtonLink to="/jobs/new" variant="primary" icon={IconPlus}>
      {JOB_LABELS.post}
    </ButtonLink>
  );
}
