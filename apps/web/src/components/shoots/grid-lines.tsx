import { IconUserPlus, IconX } from "@tabler/icons-react";
import { Link } from "@tanstack/react-router";

import { Avatar } from "@/components/ui/avatar";
import { Button } from "@/components/ui/button";
import { cn } from "@/lib/cn";
import type { Pencil } from "@dailies/api/types.gen";
import { SCREEN_TITLES } from "@dailies/client/screen-titles";
import type { Crewing } from "@dailies/client/shoots/crewing";
import type { CrewLine, GridRow } from "@dailies/client/shoots/grid";
import { describeLineRank } from "@dailies/client/shoots/labels";
import { getLineControls } from "@dailies/client/shoots/line-controls";
import { useCountdown } from "@dailies/client/time/hooks";
import { HOUR_MS } from "@dailies/rules/dates";
import { formatMoney } from "@dailies/rules/money";
import { getGradeName } from "@dailies/rules/roles";
import { countOnDate } from "@dailies/rules/shoots";

import { DayCells } from "./day-cells";
import { GridCheckbox } from "./grid-checkbox";

const URGENT_EXPIRY_MS = 6 * HOUR_MS;

function Expiry({ pencil }: { pencil: Pencil }) {
  const { label, remainingMs } = useCountdown(pencil.expiresAt);
  if (pencil.isCapturing) return "Paying";
  return (
    <span className={cn(remainingMs < URGENT_EXPIRY_MS && "text-danger font-semibold")}>
      {label}
    </span>
  );
}

interface LineProps {
  row: GridRow;
  crewing: Crewing;
}

/** The cells of one person, which follow the role's heading cell. */
export function CrewLineCells({ line, row, crewing }: LineProps & { line: CrewLine }) {
  const { crew, state } = line;
  const { path, openPencil, alert, selection, draft } = getLineControls(line, row, crewing);
  return (
    <>
      <td className="py-1.5 pr-2">
        <div className="flex w-24 items-center gap-2.5 sm:w-46">
          <Avatar
            id={crew.userId}
            name={crew.displayName}
            photoUrl={crew.photoUrl}
            size="sm"
            className="max-sm:hidden"
          />
          {/* A new tab keeps the unsent choices on this page. */}
          <Link to={path} target={draft && "_blank"} className="group/link min-w-0 py-0.5">
            <span className="block truncate font-medium underline-offset-4 group-hover/link:underline">
              {crew.displayName}
            </span>
            <span className="text-muted block text-xs first-letter:uppercase">
              {describeLineRank(line, row)}
            </span>
            {alert && <span className="text-primary block text-xs font-medium">{alert}</span>}
          </Link>
        </div>
      </td>
      <DayCells
        dates={crewing.grid.dates}
        state={state}
        getCount={(date) => countOnDate([line], date)}
      />
      <td className="text-muted pl-3 text-right text-[0.8125rem] whitespace-nowrap">
        {openPencil && <Expiry pencil={openPencil} />}
        {draft?.hasKit && (
          <Button
            size="sm"
            aria-label={draft.kitLabel}
            className="px-2.5 text-xs"
            onClick={draft.editKit}
          >
            {draft.kitText}
          </Button>
        )}
      </td>
      <td
        className={cn(
          "pl-3 text-right tabular-nums",
          line.isBackup ? "text-muted" : "font-semibold",
        )}
      >
        {formatMoney(line.totalPence)}
      </td>
      <td>
        <div className="flex w-12 justify-center">
          {selection && <GridCheckbox {...selection} />}
          {draft && (
            <Button
              variant="ghost"
              size="icon"
              icon={IconX}
              aria-label={draft.removeLabel}
              onClick={draft.removeDraft}
            />
          )}
        </div>
      </td>
    </>
  );
}

/** The cells of a role's open places. The button's overlay makes the whole table row pressable. */
export function OpenLineCells({ row, crewing, onSelect }: LineProps & { onSelect: () => void }) {
  return (
    <>
      <td className="py-1.5 pr-2">
        <button
          type="button"
          aria-label={`Find crew for ${getGradeName(row.role.grade)}`}
          className="text-muted hover:text-foreground flex min-h-8 w-24 items-center gap-2.5 after:absolute after:inset-0 after:z-1 sm:w-46"
          onClick={onSelect}
        >
          <IconUserPlus
            aria-hidden
            className="border-input size-8 rounded-full border border-dashed p-1.75 max-sm:hidden"
          />
          {SCREEN_TITLES.findCrew}
        </button>
      </td>
      <DayCells
        dates={crewing.grid.dates}
        state="open"
        getCount={(date) => row.openCounts.get(date) ?? 0}
      />
      <td colSpan={3} aria-label="No pencil" />
    </>
  );
}
