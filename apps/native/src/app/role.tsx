import IconCircle from "@tabler/icons-react-native/IconCircle";
import IconCircleCheckFilled from "@tabler/icons-react-native/IconCircleCheckFilled";
import { useState } from "react";
import { View } from "react-native";
import { twJoin } from "tailwind-merge";

import { SetupTopBar } from "@/components/accounts/setup-top-bar";
import { ReceivedInvitations } from "@/components/colleagues/received-invitations";
import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { ROLE_CHOICE_NOTE, ROLE_CHOICE_TITLE, ROLE_OPTIONS } from "@dailies/client/accounts/labels";
import { useChooseRole } from "@dailies/client/accounts/mutations";
import type { UserRole } from "@dailies/rules/accounts";

/** Once the role is saved, the root navigator's guards open the matching setup screen. */
export default function RoleScreen() {
  const [role, setRole] = useState<UserRole | null>(null);
  const chooseRole = useChooseRole();

  return (
    <Screen
      title={ROLE_CHOICE_TITLE}
      subtitle={ROLE_CHOICE_NOTE}
      topBar={<SetupTopBar />}
      footer={
        <Button
          label="Continue"
          disabled={role === null}
          isPending={chooseRole.isPending}
          onPress={() => role && chooseRole.mutate(role)}
        />
      }
    >
      <ReceivedInvitations />
      <View role="radiogroup" aria-label={ROLE_CHOICE_TITLE} className="gap-2.5">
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
              onPress={() => setRole(value)}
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
