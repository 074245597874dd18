import IconCalendarOff from "@tabler/icons-react-native/IconCalendarOff";
import IconLink from "@tabler/icons-react-native/IconLink";
import IconPencil from "@tabler/icons-react-native/IconPencil";
import { View } from "react-native";

import { ActionRow } from "@/components/calendar/action-button";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import type { DiaryNote } from "@dailies/client/diary/notes";

const ICONS = { block: IconCalendarOff, outsidePencil: IconPencil, source: IconLink };

export function NoteRow({ note }: { note: DiaryNote }) {
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <View className="bg-raised size-12 items-center justify-center rounded-lg">
          <Icon icon={ICONS[note.kind]} size={22} />
        </View>
        <View className="flex-1 gap-0.5">
          <Text variant="strong">{note.title}</Text>
          <Text variant="caption">{note.detail}</Text>
        </View>
      </View>
      <ActionRow actions={note.actions} />
    </Card>
  );
}
