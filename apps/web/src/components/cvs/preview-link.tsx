import { IconEye } from "@tabler/icons-react";

import { ButtonLink, type ButtonProps } from "@/components/ui/button";
import { useAccount } from "@dailies/client/accounts/queries";
import { CV_LABELS } from "@dailies/client/cvs/labels";

export function PreviewLink({ variant }: Pick<ButtonProps, "variant">) {
  const userId = useAccount().id;
  return (
    <ButtonLink to="/crew/$userId" params={{ userId }} variant={variant} icon={IconEye}>
      {CV_LABELS.preview}
    </ButtonLink>
  );
}
