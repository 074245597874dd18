import IconX from "@tabler/icons-react-native/IconX";
import { router } from "expo-router";
import { View } from "react-native";

import { Avatar } from "@/components/ui/avatar";
import { Button } from "@/components/ui/button";
import { Checkbox } from "@/components/ui/checkbox";
import { IconButton } from "@/components/ui/icon-button";
import { StatusTag } from "@/components/ui/status-tag";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import type { Pencil } from "@dailies/api/types.gen";
import { CAPTURING_LABEL, PENCIL_STATUS_TONES } from "@dailies/client/pencils/labels";
import type { Crewing } from "@dailies/client/shoots/crewing";
import type { CrewLine, GridRow } from "@dailies/client/shoots/grid";
import { CELL_STATE_LABELS, describeLine } from "@dailies/client/shoots/grid-labels";
import { getLineControls } from "@dailies/client/shoots/line-controls";
import { useCountdown, useToday } from "@dailies/client/time/hooks";

function Expiry({ pencil }: { pencil: Pencil }) {
  const { description } = useCountdown(pencil.expiresAt);
  return <Text variant="caption">{pencil.isCapturing ? CAPTURING_LABEL : description}</Text>;
}

interface LineRowProps {
  line: CrewLine;
  row: GridRow;
  crewing: Crewing;
}

export function LineRow({ line, row, crewing }: LineRowProps) {
  const today = useToday();
  const { crew, state } = line;
  const { path, openPencil, alert, selection, draft } = getLineControls(line, row, crewing);
  return (
    <View className="border-line gap-2.5 border-t py-3">
      <View className="flex-row items-center">
        <Touchable
          role="link"
          className="flex-1 flex-row items-center gap-3"
          onPress={() => router.navigate(path)}
        >
          <Avatar id={crew.userId} name={crew.displayName} photoUrl={crew.photoUrl} />
          <View className="flex-1 gap-0.5">
            <Text variant="strong">{crew.displayName}</Text>
            <Text variant="caption">{describeLine(line, row, today)}</Text>
            <View className="mt-0.5 flex-row flex-wrap items-center gap-2">
              <StatusTag
                label={CELL_STATE_LABELS[state]}
                tone={state === "chosen" ? "free" : PENCIL_STATUS_TONES[state]}
              />
              {alert !== null && <StatusTag label={alert} tone="primary" />}
              {openPencil && <Expiry pencil={openPencil} />}
            </View>
          </View>
        </Touchable>
        {selection && <Checkbox isLabelHidden {...selection} />}
        {draft && <IconButton label={draft.removeLabel} icon={IconX} onPress={draft.removeDraft} />}
      </View>
      {draft?.hasKit && (
        <Button
          label={draft.kitText}
          aria-label={draft.kitLabel}
          variant="secondary"
          size="small"
          onPress={draft.editKit}
        />
      )}
    </View>
  );
}
