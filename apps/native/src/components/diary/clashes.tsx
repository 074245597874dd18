import IconAlertTriangle from "@tabler/icons-react-native/IconAlertTriangle";

import { EntryRow } from "@/components/calendar/entry-row";
import { Note } from "@/components/ui/note";
import { Section } from "@/components/ui/section";
import type { MonthView } from "@dailies/client/calendar/month-view";
import { CLASH_HINT, listClashes } from "@dailies/client/diary/agenda";
import { DIARY_LABELS } from "@dailies/client/diary/labels";

export function Clashes({ view }: { view: MonthView }) {
  const clashes = listClashes(view);
  if (clashes.length === 0) return null;
  return (
    <Section title={DIARY_LABELS.clashes}>
      <Note icon={IconAlertTriangle}>{CLASH_HINT}</Note>
      {clashes.map((entry) => (
        <EntryRow key={entry.id} entry={entry} />
      ))}
    </Section>
  );
}
