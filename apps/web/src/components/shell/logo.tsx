import { IconPencil } from "@tabler/icons-react";
import { Link } from "@tanstack/react-router";

import { COMMON_LABELS } from "@dailies/client/common-labels";

export function Logo({ to }: { to: "/" | "/home" }) {
  return (
    <Link
      to={to}
      className="font-display flex min-h-11 shrink-0 items-center gap-2 rounded-md text-[1.375rem]"
    >
      <IconPencil aria-hidden className="text-primary size-5.5" />
      {COMMON_LABELS.appName}
    </Link>
  );
}
