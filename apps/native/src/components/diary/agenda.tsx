import { View } from "react-native";

import { EntryRow } from "@/components/calendar/entry-row";
import { Card } from "@/components/ui/card";
import { ListScreen } from "@/components/ui/list-screen";
import { QueryBoundary } from "@/components/ui/query-boundary";
import type { ScreenProps } from "@/components/ui/screen";
import { SkeletonRows } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import type { MonthView } from "@dailies/client/calendar/month-view";
import { EMPTY_AGENDA_TEXT, TOTALS_NOTE, useAgenda } from "@dailies/client/diary/agenda";
import { toLoadedList } from "@dailies/client/paging";

import { NoteRow } from "./note-row";

/** A screen that ends in the agenda of the visible month. `children` scroll above it. */
export function Agenda({ view, children, ...screen }: ScreenProps & { view: MonthView }) {
  const agenda = useAgenda(view);

  return (
    <ListScreen
      {...screen}
      list={toLoadedList(agenda.data?.rows ?? [])}
      getKey={(row) => row.id}
      renderItem={(row) =>
        "entry" in row ? <EntryRow entry={row.entry} /> : <NoteRow key={row.id} note={row.note} />
      }
      empty={
        agenda.data && (
          <Card>
            <Text variant="caption">{EMPTY_AGENDA_TEXT}</Text>
          </Card>
        )
      }
    >
      {children}
      <QueryBoundary query={agenda} skeleton={<SkeletonRows hasAvatar />}>
        {({ totals }) => (
          <Card className="-mb-2.5 flex-row flex-wrap">
            {totals.map(({ label, amount, days }) => (
              <View key={label} accessible className="min-w-2/5 grow">
                <Text variant="caption">{label}</Text>
                <Text variant="heading" className="tabular-nums">
                  {amount}
                </Text>
                <Text variant="caption">{days}</Text>
              </View>
            ))}
            <Text variant="caption" className="w-full">
              {TOTALS_NOTE}
            </Text>
          </Card>
        )}
      </QueryBoundary>
    </ListScreen>
  );
}
