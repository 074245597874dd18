import IconCircle from "@tabler/icons-react-native/IconCircle";
import IconCircleCheckFilled from "@tabler/icons-react-native/IconCircleCheckFilled";
import { View } from "react-native";
import { twJoin } from "tailwind-merge";

import { SetupTopBar } from "@/components/accounts/setup-top-bar";
import { ReceivedInvitations } from "@/components/colleagues/received-invitations";
import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { ACCOUNT_LABELS, ROLE_OPTIONS } from "@dailies/client/accounts/labels";
import { useRoleChoice } from "@dailies/client/accounts/role-choice";
import { useOwnInvitations } from "@dailies/client/colleagues/queries";
import { COMMON_LABELS } from "@dailies/client/common-labels";

export default function RoleScreen() {
  const { role, selectRole, isSaving, saveRole } = useRoleChoice();
  const isInvited = useOwnInvitations().length > 0;

  return (
    <Screen
      title={isInvited ? ACCOUNT_LABELS.welcome : ACCOUNT_LABELS.roleChoiceTitle}
      subtitle={isInvited ? undefined : ACCOUNT_LABELS.roleChoiceNote}
      topBar={<SetupTopBar />}
      footer={
        <Button
          label={COMMON_LABELS.continue}
          variant={isInvited ? "secondary" : "primary"}
          disabled={role === null}
          isPending={isSaving}
          onPress={saveRole}
        />
      }
    >
      <ReceivedInvitations />
      {isInvited && (
        <View className="gap-1">
          <Text variant="heading" role="heading">
            {ACCOUNT_LABELS.roleAlternativeTitle}
          </Text>
          <Text variant="caption">{ACCOUNT_LABELS.roleChoiceNote}</Text>
        </View>
      )}
      <View role="radiogroup" aria-label={ACCOUNT_LABELS.roleChoiceTitle} className="gap-2.5">
        {ROLE_OPTIONS.map(({ value, label, description }) => {
          const isSelected = value === role;
          return (
            <Touchable
              key={value}
              role="radio"
              aria-checked={isSelected}
              haptic="selection"
              className={twJoin(
                "flex-row items-center gap-4 rounded-card border p-5",
                isSelected ? "border-primary bg-primary-tint" : "border-line bg-card",
              )}
              onPress={() => selectRole(value)}
            >
              <View className="flex-1 gap-1">
                <Text variant="heading">{label}</Text>
                <Text variant="caption">{description}</Text>
              </View>
              <Icon
                icon={isSelected ? IconCircleCheckFilled : IconCircle}
                color={isSelected ? "primary" : "input"}
                size={26}
              />
            </Touchable>
          );
        })}
      </View>
    </Screen>
  );
}
