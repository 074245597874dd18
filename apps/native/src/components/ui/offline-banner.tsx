import IconWifiOff from "@tabler/icons-react-native/IconWifiOff";
import { View } from "react-native";

import { OFFLINE_BANNER_TEXT, useIsOnline } from "@dailies/client/http/use-is-online";

import { AlertText } from "./alert-text";
import { Icon } from "./icon";

export function OfflineBanner() {
  if (useIsOnline()) return null;
  return (
    <View className="bg-primary-tint flex-row items-center justify-center gap-2 px-4 py-2">
      <Icon icon={IconWifiOff} color="primary" size={16} />
      <AlertText message={OFFLINE_BANNER_TEXT} className="text-primary shrink" />
    </View>
  );
}
