import { IconUserPlus, IconX } from "@tabler/icons-react";
import { Link } from "@tanstack/react-router";

import { Avatar } from "@/components/ui/avatar";
import { Button } from "@/components/ui/button";
import { cn } from "@/lib/cn";
import type { Pencil } from "@dailies/api/types.gen";
import { SCREEN_TITLES } from "@dailies/client/screen-titles";
import type { Crewing } from "@dailies/client/shoots/crewing";
import type { CrewLine, GridRow } from "@dailies/client/shoots/grid";
import { describeLineRank } from "@dailies/client/shoots/grid-labels";
import { getLineControls } from "@dailies/client/shoots/line-controls";
import { useCountdown } from "@dailies/client/time/hooks";
import { HOUR_MS } from "@dailies/rules/dates";
import { formatMoney } from "@dailies/rules/money";
import { getGradeName } from "@dailies/rules/roles";
import { countOnDate } from "@dailies/rules/shoots";

import { DayCells } from "./day-cells";
import { GridCheckbox } from "./grid-checkbox";
import { CREW_COLUMN_CLASSES, TERMS_COLUMN_CLASSES, TERMS_LAYOUT_CLASSES } from "./grid-table";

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
  const rank = describeLineRank(line, row);

  return (
    <>
      <td className={CREW_COLUMN_CLASSES}>
        <div className="flex items-center gap-2.5 py-1.5">
          <Avatar
            id={crew.userId}
            name={crew.displayName}
            photoUrl={crew.photoUrl}
            size="sm"
            className="max-sm:hidden"
          />
          {/* A new tab keeps the unsent choices on this page. */}
          <Link
            to={path}
            target={draft && "_blank"}
            title={crew.displayName}
            className="hover:text-primary min-w-0 py-0.5"
          >
            <span className="block truncate font-medium">{crew.displayName}</span>
            {rank && <span className="text-muted block text-xs">{rank}</span>}
            {selection?.value && (
              <span className="text-primary block text-xs md:hidden">Selected</span>
            )}
            {alert && <span className="text-primary block text-xs font-medium">{alert}</span>}
          </Link>
        </div>
      </td>
      <DayCells
        dates={crewing.grid.dates}
        state={state}
        getCount={(date) => countOnDate([line], date)}
      />
      <td className={TERMS_COLUMN_CLASSES}>
        <div className={TERMS_LAYOUT_CLASSES}>
          <span className="text-muted text-[0.8125rem]">
            {openPencil && <Expiry pencil={openPencil} />}
            {draft?.hasKit && (
              <Button
                size="sm"
                aria-label={draft.kitLabel}
                className="border px-2 text-xs"
                onClick={draft.editKit}
              >
                {draft.kitText}
              </Button>
            )}
          </span>
          <span className={line.isBackup ? "text-muted" : "font-semibold"}>
            {formatMoney(line.totalPence)}
          </span>
          {selection && <GridCheckbox {...selection} />}
          {draft && (
            <Button
              variant="ghost"
              size="icon"
              icon={IconX}
              aria-label={draft.removeLabel}
              className="mx-auto"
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
      <td className={CREW_COLUMN_CLASSES}>
        <button
          type="button"
          aria-label={`Find crew for ${getGradeName(row.role.grade)}`}
          className="text-muted hover:text-foreground flex min-h-8 w-full items-center gap-2.5 after:absolute after:inset-y-0 after:left-0 after:z-1 after:w-full lg:after:w-[calc(100cqw-var(--role-width))]"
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
      <td aria-label="No pencil" className={TERMS_COLUMN_CLASSES} />
    </>
  );
}
