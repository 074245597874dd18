import { IconHistory } from "@tabler/icons-react";
import { Link } from "@tanstack/react-router";

import { CardList } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { PagedList } from "@/components/ui/paged-list";
import { ListSkeleton } from "@/components/ui/skeleton";
import type { AuditEntry } from "@dailies/api/types.gen";
import { getAuditQuery } from "@dailies/client/audit/queries";
import { useClient } from "@dailies/client/context";
import { usePagedList } from "@dailies/client/paging";
import { useNow } from "@dailies/client/time/hooks";
import { formatInstant } from "@dailies/rules/date-format";
import { DELETED_TEXT } from "@dailies/rules/deletions";

function AuditRow({ entry, now }: { entry: AuditEntry; now: Date }) {
  return (
    <li className="grid grid-cols-1 gap-x-6 gap-y-1 px-4 py-3 sm:grid-cols-[minmax(0,3fr)_minmax(0,2fr)]">
      <div>
        <p className="font-semibold">
          {entry.path ? (
            <Link to={entry.path} className="link">
              {entry.label}
            </Link>
          ) : (
            entry.label
          )}
        </p>
        <p className="text-muted">{entry.summary}</p>
      </div>
      <div className="text-[0.8125rem]/5 sm:text-right">
        <p>{entry.staffEmail ?? DELETED_TEXT.name}</p>
        <p className="text-muted">{formatInstant(new Date(entry.createdAt), now)}</p>
      </div>
    </li>
  );
}

export function AuditList() {
  const list = usePagedList(getAuditQuery(useClient()));
  const now = useNow();
  return (
    <PagedList
      list={list}
      skeleton={<ListSkeleton hasAvatar={false} />}
      empty={
        <EmptyState
          icon={IconHistory}
          title="No staff actions yet"
          description="Each decision and change made in this console is recorded here."
        />
      }
    >
      {(entries) => (
        <CardList aria-label="Staff actions">
          {entries.map((entry) => (
            <AuditRow key={entry.id} entry={entry} now={now} />
          ))}
        </CardList>
      )}
    </PagedList>
  );
}
