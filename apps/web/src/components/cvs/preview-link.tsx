import { IconEye } from "@tabler/icons-react";

import { ButtonLink, type ButtonProps } from "@/components/ui/button";
import { useAccount } from "@dailies/client/accounts/queries";

export function PreviewLink({ variant }: Pick<ButtonProps, "variant">) {
  const userId = useAccount().id;
  return (
    <ButtonLink to="/crew/$userId" params={{ userId }} variant={variant} icon={IconEye}>
      Preview profile
    </ButtonLink>
  );
}
