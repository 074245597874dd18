import { IconPlus } from "@tabler/icons-react";

import { ButtonLink } from "@/components/ui/button";

export function PostJobLink() {
  return (
    <ButtonLink to="/jobs/new" variant="primary" icon={IconPlus}>
      Post job
    </ButtonLink>
  );
}
