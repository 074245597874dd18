import { IconAlertTriangle } from "@tabler/icons-react";

import { EntryRow } from "@/components/calendar/entry-row";
import { DetailSection } from "@/components/ui/detail-layout";
import { Notice } from "@/components/ui/notice";
import type { MonthView } from "@dailies/client/calendar/month-view";
import { CLASH_HINT, listClashes } from "@dailies/client/diary/agenda";

export function Clashes({ view }: { view: MonthView }) {
  const clashes = listClashes(view);
  if (clashes.length === 0) return null;
  return (
    <DetailSection title="Clashes">
      <Notice tone="primary" icon={IconAlertTriangle}>
        {CLASH_HINT}
      </Notice>
      {clashes.map((entry) => (
        <EntryRow key={entry.id} entry={entry} />
      ))}
    </DetailSection>
  );
}
