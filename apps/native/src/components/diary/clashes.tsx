import IconAlertTriangle from "@tabler/icons-react-native/IconAlertTriangle";

import { EntryRow } from "@/components/calendar/entry-row";
import { ExpandableList } from "@/components/ui/expandable-list";
import { Note } from "@/components/ui/note";
import { Section } from "@/components/ui/section";
import { INITIAL_ENTRY_COUNT } from "@dailies/client/calendar/entries";
import type { MonthView } from "@dailies/client/calendar/month-view";
import { CLASH_HINT, listClashes } from "@dailies/client/diary/agenda";
import { DIARY_LABELS } from "@dailies/client/diary/labels";

export function Clashes({ view }: { view: MonthView }) {
  const clashes = listClashes(view);
  if (clashes.length === 0) return null;
  return (
    <Section title={DIARY_LABELS.clashes}>
      <Note icon={IconAlertTriangle}>{CLASH_HINT}</Note>
      <ExpandableList items={clashes} initialCount={INITIAL_ENTRY_COUNT}>
        {(entry) => <EntryRow key={entry.id} entry={entry} />}
      </ExpandableList>
    </Section>
  );
}
