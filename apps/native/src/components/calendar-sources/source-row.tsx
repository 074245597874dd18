import { View } from "react-native";

import { ActionRow } from "@/components/calendar/action-button";
import { AlertText } from "@/components/ui/alert-text";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import type { CalendarSource } from "@dailies/api/types.gen";
import { useSourceRow } from "@dailies/client/calendar-sources/source-row";

export function SourceRow({ source }: { source: CalendarSource }) {
  const { detail, actions } = useSourceRow(source);
  return (
    <Card>
      <View className="gap-0.5">
        <Text variant="strong">{source.name}</Text>
        <Text variant="caption">{detail}</Text>
      </View>
      <AlertText message={source.problem ?? undefined} />
      <ActionRow actions={actions} />
    </Card>
  );
}
