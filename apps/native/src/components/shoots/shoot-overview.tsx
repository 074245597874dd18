import IconInfoCircle from "@tabler/icons-react-native/IconInfoCircle";
import IconPlus from "@tabler/icons-react-native/IconPlus";
import IconUsers from "@tabler/icons-react-native/IconUsers";
import IconWand from "@tabler/icons-react-native/IconWand";
import { router } from "expo-router";
import { View } from "react-native";
import { twJoin } from "tailwind-merge";

import { Button } from "@/components/ui/button";
import { Checkbox } from "@/components/ui/checkbox";
import { EmptyState } from "@/components/ui/empty-state";
import { ListScreen } from "@/components/ui/list-screen";
import { ListSheet } from "@/components/ui/list-sheet";
import { Note } from "@/components/ui/note";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { useUnsavedChangesGuard } from "@/hooks/use-unsaved-changes-guard";
import type { Shoot } from "@dailies/api/types.gen";
import { toLoadedList } from "@dailies/client/paging";
import { useCrewing } from "@dailies/client/shoots/crewing";
import { listShootFacts, NO_ROLES, SHOOT_LABELS } from "@dailies/client/shoots/labels";
import { listResultRows, summariseResults } from "@dailies/client/shoots/results";
import { useToday } from "@dailies/client/time/hooks";
import { hasJobEnded } from "@dailies/rules/jobs";

import { BookingsToCancel } from "./bookings-to-cancel";
import { KitSheet } from "./kit-sheet";
import { LineRow } from "./line-row";
import { ResultItem } from "./result-item";
import { RoleHeading } from "./role-heading";
import { ShootActions } from "./shoot-actions";
import { renderShootFooter } from "./shoot-footer";
import { ShootSummary } from "./shoot-summary";
import { SuggestionsSheet } from "./suggestions-sheet";

export function ShootOverview({ shoot }: { shoot: Shoot }) {
  const crewing = useCrewing(shoot);
  const { grid, bestMatches, releases, results, selectedRow, setSelectedJobId } = crewing;
  const today = useToday();
  const facts = listShootFacts(shoot, today);
  useUnsavedChangesGuard(crewing.offers.drafts.length > 0);

  // A role's card is drawn in parts, so that the list can recycle each person's line.
  const cardParts = grid.rows.flatMap((row) => [null, ...row.lines].map((line) => ({ row, line })));

  function renderCardPart({ row, line }: (typeof cardParts)[number]) {
    const isLast = line === (row.lines.at(-1) ?? null);
    return (
      <View
        className={twJoin(
          "bg-card border-line border-x px-4",
          !line && "rounded-t-card border-t",
          isLast && "rounded-b-card mb-2.5 border-b",
        )}
      >
        {line ? (
          <LineRow line={line} row={row} crewing={crewing} />
        ) : (
          <RoleHeading row={row} onFindCrew={() => setSelectedJobId(row.role.id)} />
        )}
      </View>
    );
  }

  return (
    <>
      <ListScreen
        eyebrow="Shoot"
        title={shoot.name}
        subtitle={facts.map((fact) => fact.text).join(" · ")}
        action={<ShootActions id={shoot.id} />}
        footer={renderShootFooter(shoot.id, crewing)}
        list={toLoadedList(cardParts)}
        getKey={({ row, line }) => `${row.role.id} ${line?.key}`}
        renderItem={renderCardPart}
        hasRowGap={false}
        empty={<EmptyState icon={IconUsers} {...NO_ROLES} />}
      >
        {hasJobEnded(grid, today) && <Note icon={IconInfoCircle}>{SHOOT_LABELS.ended}</Note>}
        <ShootSummary grid={grid} />
        <BookingsToCancel pencils={grid.bookingsToCancel} />
        {bestMatches.isAvailable && (
          <View className="gap-2.5">
            <Button
              label={SHOOT_LABELS.chooseBestMatches}
              variant={bestMatches.isNextStep ? "primary" : "secondary"}
              icon={IconWand}
              isPending={bestMatches.choose.isPending}
              onPress={() => bestMatches.choose.mutate()}
            />
            <Text variant="caption" aria-live="polite">
              {bestMatches.prompt}
            </Text>
          </View>
        )}
        <View className="-mb-2 gap-1">
          <View className="flex-row items-center justify-between gap-3">
            <Section title={SHOOT_LABELS.roles} />
            {crewing.canAddRole && (
              <Button
                label={SHOOT_LABELS.addRole}
                variant="secondary"
                size="small"
                icon={IconPlus}
                onPress={() => router.navigate(`/shoots/${shoot.id}/add-role`)}
              />
            )}
          </View>
          {grid.openPencils.length > 0 && (
            <Checkbox
              label={SHOOT_LABELS.selectAll}
              hint="To release pencils, tick them."
              value={releases.isAllSelected}
              onChange={releases.setAllSelected}
            />
          )}
        </View>
      </ListScreen>
      {selectedRow && (
        <SuggestionsSheet
          row={selectedRow}
          crewing={crewing}
          onClose={() => setSelectedJobId(undefined)}
        />
      )}
      <KitSheet editor={crewing.kitEditor} />
      {results && (
        <ListSheet
          isOpen
          title={summariseResults(results)}
          onClose={crewing.dismissResults}
          list={toLoadedList(listResultRows(results, today))}
          getKey={(row) => row.key}
          renderItem={(row) => <ResultItem row={row} />}
        />
      )}
    </>
  );
}
