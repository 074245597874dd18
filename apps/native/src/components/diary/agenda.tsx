import { View } from "react-native";

import { EntryRow } from "@/components/calendar/entry-row";
import { Card } from "@/components/ui/card";
import { QueryBoundary } from "@/components/ui/query-boundary";
import { Text } from "@/components/ui/text";
import type { MonthView } from "@dailies/client/calendar/month-view";
import { EMPTY_AGENDA_TEXT, useAgenda } from "@dailies/client/diary/agenda";

import { NoteRow } from "./note-row";

export function Agenda({ view }: { view: MonthView }) {
  const agenda = useAgenda(view);
  return (
    <QueryBoundary query={agenda}>
      {({ totals, rows }) => (
        <View className="gap-2.5">
          <Card className="flex-row">
            {totals.map(({ label, amount, days }) => (
              <View key={label} accessible className="flex-1">
                <Text variant="caption">{label}</Text>
                <Text variant="heading" className="tabular-nums">
                  {amount}
                </Text>
                <Text variant="caption">{days}</Text>
              </View>
            ))}
          </Card>
          {rows.map((row) =>
            "entry" in row ? (
              <EntryRow key={row.id} entry={row.entry} />
            ) : (
              <NoteRow key={row.id} note={row.note} />
            ),
          )}
          {rows.length === 0 && (
            <Card>
              <Text variant="caption">{EMPTY_AGENDA_TEXT}</Text>
            </Card>
          )}
        </View>
      )}
    </QueryBoundary>
  );
}
