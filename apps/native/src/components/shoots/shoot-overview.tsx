import IconCreditCard from "@tabler/icons-react-native/IconCreditCard";
import IconPlus from "@tabler/icons-react-native/IconPlus";
import IconSend from "@tabler/icons-react-native/IconSend";
import IconUsers from "@tabler/icons-react-native/IconUsers";
import IconWand from "@tabler/icons-react-native/IconWand";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";

import { Button } from "@/components/ui/button";
import { ConfirmButton } from "@/components/ui/confirm-button";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import { Section } from "@/components/ui/section";
import { Segmented } from "@/components/ui/segmented";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { useUnsavedChangesGuard } from "@/hooks/use-unsaved-changes-guard";
import type { Shoot } from "@dailies/api/types.gen";
import { EXPIRY_OPTIONS } from "@dailies/client/pencils/offer-form";
import { type Crewing, useCrewing } from "@dailies/client/shoots/crewing";
import {
  formatPayLabel,
  listShootFacts,
  NO_ROLES,
  summariseResults,
} from "@dailies/client/shoots/labels";
import { useToday } from "@dailies/client/time/hooks";

import { BookingsToCancel } from "./bookings-to-cancel";
import { ResultList } from "./result-list";
import { RoleCard } from "./role-card";
import { ShootActions } from "./shoot-actions";
import { ShootSummary } from "./shoot-summary";
import { SuggestionsSheet } from "./suggestions-sheet";

/** Returns the one next step, or null so that the screen draws no footer. */
function renderFooter(shootId: string, { grid, offers, releases }: Crewing): ReactNode {
  if (releases.pencilIds.length > 0) {
    return (
      <ConfirmButton
        label={releases.label}
        variant="danger"
        confirmation={releases.confirmation}
        isPending={releases.send.isPending}
        onConfirm={() => releases.send.mutate()}
      />
    );
  }
  if (offers.drafts.length > 0) {
    return (
      <>
        <Segmented
          label="Hold for"
          options={EXPIRY_OPTIONS}
          value={offers.expiresInHours}
          onChange={offers.setExpiresInHours}
        />
        <Text variant="caption">{offers.expiryHint}</Text>
        <Button
          label={offers.sendLabel}
          icon={IconSend}
          isPending={offers.send.isPending}
          onPress={() => offers.send.mutate()}
        />
      </>
    );
  }
  if (grid.holdCount === 0) return null;
  return (
    <Button
      label={formatPayLabel(grid)}
      role="link"
      icon={IconCreditCard}
      onPress={() => router.navigate(`/shoots/${shootId}/pay`)}
    />
  );
}

export function ShootOverview({ shoot }: { shoot: Shoot }) {
  const crewing = useCrewing(shoot);
  const { grid, bestMatches, results } = crewing;
  const facts = listShootFacts(shoot, useToday());
  const [selectedJobId, setSelectedJobId] = useState<string>();
  const selectedRow = grid.rows.find((row) => row.role.id === selectedJobId);
  useUnsavedChangesGuard(crewing.offers.drafts.length > 0);

  return (
    <Screen
      eyebrow="Shoot"
      title={shoot.name}
      subtitle={facts.map((fact) => fact.text).join(" · ")}
      action={<ShootActions id={shoot.id} />}
      footer={renderFooter(shoot.id, crewing)}
    >
      <ShootSummary grid={grid} />
      <BookingsToCancel pencils={grid.bookingsToCancel} />
      <Section title="Roles">
        {bestMatches.isAvailable && (
          <>
            <Button
              label="Choose best matches"
              variant={bestMatches.isNextStep ? "primary" : "secondary"}
              icon={IconWand}
              isPending={bestMatches.choose.isPending}
              onPress={() => bestMatches.choose.mutate()}
            />
            <Text variant="caption" aria-live="polite">
              {bestMatches.prompt}
            </Text>
          </>
        )}
        {grid.nextToExpire && <Text variant="caption">To release pencils, tick them.</Text>}
        {grid.rows.map((row) => (
          <RoleCard
            key={row.role.id}
            row={row}
            crewing={crewing}
            onFindCrew={() => setSelectedJobId(row.role.id)}
          />
        ))}
        {grid.rows.length === 0 && <EmptyState icon={IconUsers} {...NO_ROLES} />}
        <Button
          label="Add role"
          variant="secondary"
          icon={IconPlus}
          onPress={() => router.navigate(`/shoots/${shoot.id}/add-role`)}
        />
      </Section>
      {selectedRow && (
        <SuggestionsSheet
          row={selectedRow}
          crewing={crewing}
          onClose={() => setSelectedJobId(undefined)}
        />
      )}
      {results && (
        <Sheet isOpen title={summariseResults(results)} onClose={crewing.dismissResults}>
          <ResultList results={results} />
        </Sheet>
      )}
    </Screen>
  );
}
