import { IconLayoutGridAdd } from "@tabler/icons-react";

import { ButtonLink, type ButtonProps } from "@/components/ui/button";
import { SHOOT_LABELS } from "@dailies/client/shoots/labels";

export function NewShootLink({ variant }: Pick<ButtonProps, "variant">) {
  return (
    <ButtonLink to="/shoots/new" variant={variant} icon={IconLayoutGridAdd}>
      {SHOOT_LABELS.newShoot}
    </ButtonLink>
  );
}
