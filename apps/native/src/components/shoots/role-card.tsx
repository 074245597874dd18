import IconUserPlus from "@tabler/icons-react-native/IconUserPlus";
import IconX from "@tabler/icons-react-native/IconX";
import { router } from "expo-router";
import { View } from "react-native";

import { Avatar } from "@/components/ui/avatar";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Checkbox } from "@/components/ui/checkbox";
import { IconButton } from "@/components/ui/icon-button";
import { StatusTag } from "@/components/ui/status-tag";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import type { Pencil } from "@dailies/api/types.gen";
import { CAPTURING_LABEL, PENCIL_STATUS_TONES } from "@dailies/client/pencils/labels";
import type { Crewing } from "@dailies/client/shoots/crewing";
import { countOpenPlaces, type CrewLine, type GridRow } from "@dailies/client/shoots/grid";
import { CELL_STATE_LABELS, describeLine, formatRoleTerms } from "@dailies/client/shoots/labels";
import { useCountdown, useToday } from "@dailies/client/time/hooks";
import { getGradeName } from "@dailies/rules/roles";

function getLinePath({ pencil, crew, state }: CrewLine): string {
  if (!pencil) return `/crew/${crew.userId}`;
  return state === "booked" ? `/bookings/${pencil.bookingId}` : `/pencils/${pencil.id}`;
}

function Expiry({ pencil }: { pencil: Pencil }) {
  const { description } = useCountdown(pencil.expiresAt);
  return <Text variant="caption">{pencil.isCapturing ? CAPTURING_LABEL : description}</Text>;
}

interface RoleProps {
  row: GridRow;
  crewing: Crewing;
}

function LineRow({ line, row, crewing: { offers, releases } }: RoleProps & { line: CrewLine }) {
  const today = useToday();
  const { crew, state } = line;
  const openPencil = state === "booked" ? null : line.pencil;
  return (
    <View className="border-line flex-row items-center border-t pt-3">
      <Touchable
        role="link"
        className="flex-1 flex-row items-center gap-3"
        onPress={() => router.navigate(getLinePath(line))}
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
            {openPencil && <Expiry pencil={openPencil} />}
          </View>
        </View>
      </Touchable>
      {openPencil && !openPencil.isCapturing && (
        <Checkbox
          isLabelHidden
          label={`Select ${crew.displayName}`}
          value={releases.pencilIds.includes(openPencil.id)}
          onChange={(isSelected) => releases.setSelected(openPencil.id, isSelected)}
        />
      )}
      {state === "chosen" && (
        <IconButton
          label={`Remove ${crew.displayName}`}
          icon={IconX}
          onPress={() => offers.removeDraft(row.role.id, crew.userId)}
        />
      )}
    </View>
  );
}

export function RoleCard({ row, crewing, onFindCrew }: RoleProps & { onFindCrew: () => void }) {
  const { role } = row;
  const name = getGradeName(role.grade);
  const openCount = countOpenPlaces(row);
  return (
    <Card className="py-3">
      <View className="flex-row items-center gap-3">
        <Touchable
          role="link"
          className="min-h-11 flex-1 justify-center"
          onPress={() => router.navigate(`/jobs/${role.id}`)}
        >
          <Text variant="strong">{name}</Text>
          <Text variant="caption">
            {formatRoleTerms(role)}
            {openCount > 0 ? ` · ${openCount} open` : ""}
          </Text>
        </Touchable>
        {role.status === "open" && (
          <Button
            label={openCount > 0 ? "Find crew" : "Add backup"}
            aria-label={`${openCount > 0 ? "Find crew" : "Add backup"} for ${name}`}
            variant={openCount > 0 ? "secondary" : "ghost"}
            size="small"
            icon={IconUserPlus}
            onPress={onFindCrew}
          />
        )}
      </View>
      {row.lines.map((line) => (
        <LineRow key={line.key} line={line} row={row} crewing={crewing} />
      ))}
    </Card>
  );
}
