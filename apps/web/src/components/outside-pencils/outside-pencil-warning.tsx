import { IconAlertTriangle } from "@tabler/icons-react";

import { Notice } from "@/components/ui/notice";
import type { Pencil } from "@dailies/api/types.gen";
import { useOutsidePencilWarning } from "@dailies/client/outside-pencils/warning";

export function OutsidePencilWarning({ pencil }: { pencil: Pencil }) {
  const warning = useOutsidePencilWarning(pencil);
  if (!warning) return null;
  return (
    <Notice tone="primary" icon={IconAlertTriangle} className="w-full">
      {warning}
    </Notice>
  );
}
