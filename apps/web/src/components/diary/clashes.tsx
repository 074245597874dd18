import { IconAlertTriangle } from "@tabler/icons-react";

import { EntryRow } from "@/components/calendar/entry-row";
import { DetailSection } from "@/components/ui/detail-layout";
import { ExpandableList } from "@/components/ui/expandable-list";
import { Notice } from "@/components/ui/notice";
import { INITIAL_ENTRY_COUNT } from "@dailies/client/calendar/entries";
import type { MonthView } from "@dailies/client/calendar/month-view";
import { CLASH_HINT, listClashes } from "@dailies/client/diary/agenda";
import { DIARY_LABELS } from "@dailies/client/diary/labels";

export function Clashes({ view }: { view: MonthView }) {
  const clashes = listClashes(view);
  if (clashes.length === 0) return null;
  return (
    <DetailSection title={DIARY_LABELS.clashes}>
      <Notice tone="primary" icon={IconAlertTriangle}>
        {CLASH_HINT}
      </Notice>
      <ExpandableList items={clashes} initialCount={INITIAL_ENTRY_COUNT}>
        {(entry) => <EntryRow key={entry.id} entry={entry} />}
      </ExpandableList>
    </DetailSection>
  );
}
