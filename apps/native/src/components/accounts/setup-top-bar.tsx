import IconSettings from "@tabler/icons-react-native/IconSettings";
import { router } from "expo-router";
import { View } from "react-native";

import { BackButton } from "@/components/ui/back-button";
import { IconButton } from "@/components/ui/icon-button";
import { useAccount } from "@dailies/client/accounts/queries";
import { SCREEN_TITLES } from "@dailies/client/screen-titles";

import { SignOutButton } from "./sign-out-button";

/** The top bar of the sign-up screens, which have no previous screen until setup is complete. */
export function SetupTopBar() {
  if (useAccount().isSetupComplete) return <BackButton />;
  return (
    <View className="flex-row justify-between px-1.5">
      <SignOutButton variant="ghost" size="small" />
      <IconButton
        label={SCREEN_TITLES.settings}
        icon={IconSettings}
        onPress={() => router.push("/settings")}
      />
    </View>
  );
}
