import { IconUserPlus, IconX } from "@tabler/icons-react";
import { Link, linkOptions } from "@tanstack/react-router";

import { Avatar } from "@/components/ui/avatar";
import { Button } from "@/components/ui/button";
import { Checkbox } from "@/components/ui/checkbox";
import { cn } from "@/lib/cn";
import type { Pencil } from "@dailies/api/types.gen";
import type { Crewing } from "@dailies/client/shoots/crewing";
import type { CrewLine, GridRow } from "@dailies/client/shoots/grid";
import { describeLineRank } from "@dailies/client/shoots/labels";
import { useCountdown } from "@dailies/client/time/hooks";
import { HOUR_MS } from "@dailies/rules/dates";
import { formatMoney } from "@dailies/rules/money";
import { getGradeName } from "@dailies/rules/roles";

import { GridCell } from "./grid-cell";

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

function getLineLink({ pencil, crew, state }: CrewLine) {
  // A new tab keeps the unsent choices on this page.
  if (!pencil)
    return linkOptions({ to: "/crew/$userId", params: { userId: crew.userId }, target: "_blank" });
  if (state === "booked" && pencil.bookingId)
    return linkOptions({ to: "/bookings/$id", params: { id: pencil.bookingId } });
  return linkOptions({ to: "/pencils/$id", params: { id: pencil.id } });
}

interface LineProps {
  row: GridRow;
  crewing: Crewing;
}

/** The cells of one person, which follow the role's heading cell. */
export function CrewLineCells({ line, row, crewing }: LineProps & { line: CrewLine }) {
  const { grid, offers, releases } = crewing;
  const { crew, state } = line;
  const openPencil = state === "booked" ? null : line.pencil;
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
          <Link {...getLineLink(line)} className="group/link min-w-0 py-0.5">
            <span className="block truncate font-medium underline-offset-4 group-hover/link:underline">
              {crew.displayName}
            </span>
            <span className="text-muted block text-xs first-letter:uppercase">
              {describeLineRank(line, row)}
            </span>
          </Link>
        </div>
      </td>
      {grid.dates.map((date) => (
        <td key={date} className="px-0.5 py-1.5">
          {line.dates.includes(date) && <GridCell state={state} />}
        </td>
      ))}
      <td className="text-muted pl-3 text-right text-[0.8125rem] whitespace-nowrap">
        {openPencil && <Expiry pencil={openPencil} />}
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
          {openPencil && !openPencil.isCapturing && (
            <Checkbox
              isLabelHidden
              label={`Select ${crew.displayName}`}
              checked={releases.pencilIds.includes(openPencil.id)}
              onCheckedChange={(isChecked) => releases.setSelected(openPencil.id, isChecked)}
            />
          )}
          {state === "chosen" && (
            <Button
              variant="ghost"
              size="icon"
              icon={IconX}
              aria-label={`Remove ${crew.displayName}`}
              onClick={() => offers.removeDraft(row.role.id, crew.userId)}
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
          Find crew
        </button>
      </td>
      {crewing.grid.dates.map((date) => (
        <td key={date} className="px-0.5 py-1.5">
          {row.openCounts.has(date) && <GridCell state="open" count={row.openCounts.get(date)} />}
        </td>
      ))}
      <td colSpan={3} aria-label="No pencil" />
    </>
  );
}
