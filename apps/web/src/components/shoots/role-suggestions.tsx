import { IconCheck, IconPlus, IconUsers, IconX } from "@tabler/icons-react";
import { Link } from "@tanstack/react-router";

import { AvailabilitySummary } from "@/components/crew/availability-summary";
import { CrewFilterChips } from "@/components/crew/crew-filter-chips";
import { VerifiedBadges } from "@/components/crew/verified-badges";
import { Avatar } from "@/components/ui/avatar";
import { Button, ButtonLink } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Notice } from "@/components/ui/notice";
import { PagedList } from "@/components/ui/paged-list";
import { Rating } from "@/components/ui/rating";
import { StatusTag } from "@/components/ui/status-tag";
import { CREW_LABELS, describeCrew } from "@dailies/client/crew/labels";
import type { Crewing } from "@dailies/client/shoots/crewing";
import type { GridRow } from "@dailies/client/shoots/grid";
import { formatRoleTerms } from "@dailies/client/shoots/grid-labels";
import { type Suggestion, useRoleSuggestions } from "@dailies/client/shoots/suggestions";
import { formatRate } from "@dailies/rules/money";
import { getGradeName } from "@dailies/rules/roles";

function SuggestionItem({ suggestion, jobId }: { suggestion: Suggestion; jobId: string }) {
  const { crew, tag, isChosen } = suggestion;
  return (
    <li aria-label={crew.displayName} className="space-y-2.5 border-t py-3">
      <div className="flex gap-3">
        <Avatar id={crew.userId} name={crew.displayName} photoUrl={crew.photoUrl} />
        <div className="min-w-0 flex-1">
          <div className="flex flex-wrap items-center gap-x-2">
            {/* A new tab keeps the unsent choices on this page. */}
            <Link
              to="/crew/$userId"
              params={{ userId: crew.userId }}
              search={{ jobId }}
              target="_blank"
              className="min-w-0 font-semibold underline-offset-4 hover:underline"
            >
              {crew.displayName}
            </Link>
            <Rating average={crew.ratingAvg} count={crew.ratingCount} />
          </div>
          <div className="text-muted flex flex-wrap items-center gap-x-2 gap-y-1 text-[0.8125rem]">
            {describeCrew(crew)}
            <VerifiedBadges types={crew.verifiedBadges} />
            {tag && (
              <StatusTag tone={tag.tone} className="shrink py-0.5">
                {tag.label}
              </StatusTag>
            )}
          </div>
        </div>
        <span className="font-semibold tabular-nums">{formatRate(crew.dayRatePence)}</span>
      </div>
      <div className="flex items-end justify-between gap-2">
        <AvailabilitySummary days={crew.availability} />
        <Button
          size="icon"
          variant={isChosen ? "primary" : "secondary"}
          icon={isChosen ? IconCheck : IconPlus}
          aria-label={suggestion.toggleLabel}
          aria-pressed={isChosen}
          disabled={!suggestion.canToggle}
          className="size-11"
          onClick={suggestion.toggleChosen}
        />
      </div>
    </li>
  );
}

interface RoleSuggestionsProps {
  row: GridRow;
  crewing: Crewing;
  onClose: () => void;
}

export function RoleSuggestions({ row, crewing, onClose }: RoleSuggestionsProps) {
  const { role } = row;
  const { list, filters, setFilters, notice, isFiltered, emptyText } = useRoleSuggestions(
    row,
    crewing,
  );
  const emptyAction = isFiltered ? (
    <Button onClick={() => setFilters({})}>{CREW_LABELS.clearFilters}</Button>
  ) : (
    <ButtonLink to="/crew" search={{ department: role.department }}>
      {CREW_LABELS.searchAll}
    </ButtonLink>
  );
  return (
    <>
      <div className="mb-3 flex items-start justify-between gap-2">
        <div className="min-w-0">
          <p className="eyebrow text-primary">Suggested crew</p>
          <h2 className="font-display text-2xl">{getGradeName(role.grade)}</h2>
          <p className="text-muted text-[0.8125rem]">
            {formatRoleTerms(role)} ·{" "}
            <Link to="/jobs/$id" params={{ id: role.id }} className="link">
              Open job
            </Link>
          </p>
        </div>
        <Button
          variant="ghost"
          size="icon"
          icon={IconX}
          aria-label="Close suggestions"
          className="-mt-1 -mr-2"
          onClick={onClose}
        />
      </div>
      {notice && <Notice className="mb-3.5">{notice}</Notice>}
      <CrewFilterChips department={role.department} filters={filters} onChange={setFilters} />
      <PagedList
        list={list}
        empty={
          <EmptyState
            icon={IconUsers}
            action={emptyAction}
            className="border-0 px-0"
            {...emptyText}
          />
        }
      >
        {(suggestions) => (
          <ul>
            {suggestions.map((suggestion) => (
              <SuggestionItem
                key={suggestion.crew.userId}
                suggestion={suggestion}
                jobId={role.id}
              />
            ))}
          </ul>
        )}
      </PagedList>
    </>
  );
}
