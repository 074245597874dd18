import {
  IconCalendarShare,
  IconClipboardText,
  IconCopy,
  IconCreditCard,
  IconDots,
  IconDownload,
  IconEdit,
} from "@tabler/icons-react";
import { Link } from "@tanstack/react-router";

import { Button, ButtonLink } from "@/components/ui/button";
import { Menu, MenuItem } from "@/components/ui/menu";
import { saveFile } from "@/lib/save-file";
import { CALL_SHEET_LABELS } from "@dailies/client/call-sheets/labels";
import { useCostReportExport } from "@dailies/client/call-sheets/mutations";
import type { Grid } from "@dailies/client/shoots/grid";
import { formatPayLabel } from "@dailies/client/shoots/grid-labels";
import { SHOOT_LABELS } from "@dailies/client/shoots/labels";

export function ShootActions({ id, grid }: { id: string; grid: Grid }) {
  const costReport = useCostReportExport(id, saveFile);
  return (
    <>
      <Menu trigger={<Button size="icon" icon={IconDots} aria-label={SHOOT_LABELS.manage} />}>
        <MenuItem icon={IconEdit} render={<Link to="/shoots/$id/edit" params={{ id }} />}>
          {SHOOT_LABELS.edit}
        </MenuItem>
        <MenuItem icon={IconCopy} render={<Link to="/shoots/new" search={{ templateId: id }} />}>
          {SHOOT_LABELS.reuse}
        </MenuItem>
        <MenuItem icon={IconDownload} onClick={() => costReport.mutate()}>
          {CALL_SHEET_LABELS.costReport}
        </MenuItem>
      </Menu>
      <ButtonLink to="/shoots/$id/move" params={{ id }} size="sm" icon={IconCalendarShare}>
        {SHOOT_LABELS.move}
      </ButtonLink>
      <ButtonLink to="/shoots/$id/call-sheets" params={{ id }} size="sm" icon={IconClipboardText}>
        {CALL_SHEET_LABELS.callSheets}
      </ButtonLink>
      {grid.holdCount > 0 && (
        <ButtonLink
          to="/shoots/$id/pay"
          params={{ id }}
          variant="primary"
          size="sm"
          icon={IconCreditCard}
          className="max-sm:w-full"
        >
          {formatPayLabel(grid)}
        </ButtonLink>
      )}
    </>
  );
}
