import { IconUsers, IconWand } from "@tabler/icons-react";
import { useRef } from "react";
import { flushSync } from "react-dom";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Dialog } from "@/components/ui/dialog";
import { EmptyState } from "@/components/ui/empty-state";
import { UnsavedChangesGuard } from "@/components/ui/unsaved-changes-guard";
import { cn } from "@/lib/cn";
import type { Shoot } from "@dailies/api/types.gen";
import { useCrewing } from "@dailies/client/shoots/crewing";
import { NO_ROLES, SHOOT_LABELS } from "@dailies/client/shoots/labels";
import { summariseResults } from "@dailies/client/shoots/results";
import { useToday } from "@dailies/client/time/hooks";
import { hasJobEnded } from "@dailies/rules/jobs";

import { AddRoleDialog } from "./add-role-dialog";
import { BookingsToCancel } from "./bookings-to-cancel";
import { CrewGrid } from "./crew-grid";
import { KitDialog } from "./kit-dialog";
import { ResultList } from "./result-list";
import { RoleSuggestions } from "./role-suggestions";
import { SelectionBar } from "./selection-bar";
import { ShootActions } from "./shoot-actions";
import { ShootHeader } from "./shoot-header";
import { ShootSummary } from "./shoot-summary";

export function ShootOverview({ shoot }: { shoot: Shoot }) {
  const crewing = useCrewing(shoot);
  const { grid, bestMatches, results, selectedRow, setSelectedJobId } = crewing;
  const idleNote = hasJobEnded(grid, useToday())
    ? SHOOT_LABELS.ended
    : "No open places. Select a role to see who else is free.";
  const gridRef = useRef<HTMLDivElement>(null);
  const panelRef = useRef<HTMLElement>(null);

  function selectRole(jobId: string): void {
    flushSync(() => setSelectedJobId(jobId));
    // On a narrow screen the panel is below the grid, and focusing scrolls to it.
    panelRef.current?.focus();
  }

  function closeSuggestions(): void {
    const roleButton = gridRef.current?.querySelector<HTMLElement>("[aria-pressed=true]");
    flushSync(() => setSelectedJobId(undefined));
    roleButton?.focus();
  }

  return (
    <>
      <ShootHeader shoot={shoot} actions={<ShootActions id={shoot.id} grid={grid} />} />
      <ShootSummary grid={grid} />
      <BookingsToCancel pencils={grid.bookingsToCancel} />
      <div
        className={cn(
          "grid grid-cols-1 items-start gap-4",
          selectedRow && "xl:grid-cols-[minmax(0,1fr)_21rem]",
        )}
      >
        <Card ref={gridRef} className="overflow-hidden p-0">
          <div className="flex flex-wrap items-center gap-2 border-b px-4 py-3 max-sm:*:grow">
            <p aria-live="polite" className="text-muted grow basis-56 text-[0.8125rem]">
              {bestMatches.isAvailable ? bestMatches.prompt : idleNote}
            </p>
            {crewing.canAddRole && <AddRoleDialog shootId={shoot.id} />}
            {bestMatches.isAvailable && (
              <Button
                size="sm"
                variant={bestMatches.isNextStep ? "primary" : "secondary"}
                icon={IconWand}
                isPending={bestMatches.choose.isPending}
                onClick={() => bestMatches.choose.mutate()}
              >
                {SHOOT_LABELS.chooseBestMatches}
              </Button>
            )}
          </div>
          {grid.rows.length > 0 ? (
            <CrewGrid
              crewing={crewing}
              selectedJobId={selectedRow?.role.id}
              onSelectRole={selectRole}
            />
          ) : (
            <EmptyState icon={IconUsers} className="border-0" {...NO_ROLES} />
          )}
        </Card>
        {selectedRow && (
          <section
            key={selectedRow.role.id}
            ref={panelRef}
            tabIndex={-1}
            aria-label="Suggested crew"
            className="rounded-card bg-card relative border p-4.5 outline-none xl:sticky xl:top-19 xl:max-h-[calc(100dvh-11rem)] xl:overflow-y-auto"
          >
            <RoleSuggestions row={selectedRow} crewing={crewing} onClose={closeSuggestions} />
          </section>
        )}
      </div>
      <SelectionBar crewing={crewing} />
      <KitDialog editor={crewing.kitEditor} />
      <UnsavedChangesGuard form={{ hasUnsavedChanges: crewing.offers.drafts.length > 0 }} />
      {results && (
        <Dialog open onOpenChange={crewing.dismissResults} title={summariseResults(results)}>
          <ResultList results={results} />
        </Dialog>
      )}
    </>
  );
}
