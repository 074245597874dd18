import {
  IconCalendarShare,
  IconCopy,
  IconCreditCard,
  IconDots,
  IconEdit,
} from "@tabler/icons-react";
import { Link } from "@tanstack/react-router";

import { Button, ButtonLink } from "@/components/ui/button";
import { Menu, MenuItem } from "@/components/ui/menu";
import type { Grid } from "@dailies/client/shoots/grid";
import { formatPayLabel } from "@dailies/client/shoots/labels";

export function ShootActions({ id, grid }: { id: string; grid: Grid }) {
  return (
    <>
      <Menu trigger={<Button size="icon" icon={IconDots} aria-label="Manage shoot" />}>
        <MenuItem icon={IconEdit} render={<Link to="/shoots/$id/edit" params={{ id }} />}>
          Edit shoot
        </MenuItem>
        <MenuItem icon={IconCopy} render={<Link to="/shoots/new" search={{ templateId: id }} />}>
          Use again
        </MenuItem>
      </Menu>
      <ButtonLink to="/shoots/$id/move" params={{ id }} size="sm" icon={IconCalendarShare}>
        Move dates
      </ButtonLink>
      {grid.holdCount > 0 && (
        <ButtonLink
          to="/shoots/$id/pay"
          params={{ id }}
          variant="primary"
          size="sm"
          icon={IconCreditCard}
        >
          {formatPayLabel(grid)}
        </ButtonLink>
      )}
    </>
  );
}
