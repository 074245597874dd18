import IconMapOff from "@tabler/icons-react-native/IconMapOff";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import { useGoBack } from "@/hooks/use-go-back";

export default function NotFoundScreen() {
  const goBack = useGoBack();
  return (
    <Screen title="Not found" isRefreshable={false}>
      <EmptyState
        icon={IconMapOff}
        title="There’s nothing at this link"
        description="It may be out of date, or need a newer version of the app."
        action={<Button label="Return to Dailies" onPress={goBack} />}
      />
    </Screen>
  );
}
