import IconUserPlus from "@tabler/icons-react-native/IconUserPlus";
import { router } from "expo-router";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { canOfferPencil } from "@dailies/client/pencils/actions";
import { SCREEN_TITLES } from "@dailies/client/screen-titles";
import { countOpenPlaces, type GridRow } from "@dailies/client/shoots/grid";
import { formatRoleApplicants, formatRoleTerms } from "@dailies/client/shoots/grid-labels";
import { useToday } from "@dailies/client/time/hooks";
import { getGradeName } from "@dailies/rules/roles";

export function RoleHeading({ row, onFindCrew }: { row: GridRow; onFindCrew: () => void }) {
  const { role } = row;
  const name = getGradeName(role.grade);
  const openCount = countOpenPlaces(row);
  const applicants = formatRoleApplicants(role);
  const canPencil = canOfferPencil(role, useToday());
  const findLabel = openCount > 0 ? SCREEN_TITLES.findCrew : "Add backup";
  return (
    <View className="flex-row items-center gap-3 py-3">
      <Touchable
        role="link"
        className="min-h-11 flex-1 justify-center"
        onPress={() => router.navigate(`/jobs/${role.id}${applicants ? "?tab=applicants" : ""}`)}
      >
        <Text variant="strong">{name}</Text>
        <Text variant="caption">
          {formatRoleTerms(role)}
          {openCount > 0 ? ` · ${openCount}\u00a0open` : ""}
        </Text>
        {applicants !== null && <Text className="text-free text-sm">{applicants}</Text>}
      </Touchable>
      {canPencil && (
        <Button
          label={findLabel}
          aria-label={`${findLabel} for ${name}`}
          variant={openCount > 0 ? "secondary" : "ghost"}
          size="small"
          icon={IconUserPlus}
          onPress={onFindCrew}
        />
      )}
    </View>
  );
}
