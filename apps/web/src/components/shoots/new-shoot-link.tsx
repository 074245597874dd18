import { IconLayoutGridAdd } from "@tabler/icons-react";

import { ButtonLink, type ButtonProps } from "@/components/ui/button";

export function NewShootLink({ variant }: Pick<ButtonProps, "variant">) {
  return (
    <ButtonLink to="/shoots/new" variant={variant} icon={IconLayoutGridAdd}>
      New shoot
    </ButtonLink>
  );
}
