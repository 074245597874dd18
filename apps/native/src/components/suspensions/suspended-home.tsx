import IconBell from "@tabler/icons-react-native/IconBell";
import IconSettings from "@tabler/icons-react-native/IconSettings";
import { View } from "react-native";

import { InvoiceList } from "@/components/invoices/invoice-list";
import { Card } from "@/components/ui/card";
import { LinkRow } from "@/components/ui/link-row";
import { Screen } from "@/components/ui/screen";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { useAccount } from "@dailies/client/accounts/queries";
import { SCREEN_TITLES } from "@dailies/client/screen-titles";
import { SUSPENSION_LABELS } from "@dailies/client/suspensions/labels";
import { useSuspensionNotice } from "@dailies/client/suspensions/notice";

function SuspensionNotice() {
  const { reason, effects, appeal } = useSuspensionNotice();
  return (
    <>
      <Card>
        {reason ? (
          <Text variant="strong" className="text-danger">
            {reason}
          </Text>
        ) : null}
        <Text>{effects}</Text>
        {appeal ? (
          <Text variant="muted" selectable>
            {appeal}
          </Text>
        ) : null}
      </Card>
      <View className="gap-2.5">
        <LinkRow href="/notifications" icon={IconBell} title={SCREEN_TITLES.notifications} />
        <LinkRow href="/settings" icon={IconSettings} title={SCREEN_TITLES.settings} />
      </View>
    </>
  );
}

export function SuspendedHome() {
  if (!useAccount().isSetupComplete) {
    return (
      <Screen title={SUSPENSION_LABELS.title}>
        <SuspensionNotice />
      </Screen>
    );
  }
  return (
    <InvoiceList title={SUSPENSION_LABELS.title}>
      <SuspensionNotice />
      <Section title={SUSPENSION_LABELS.invoices} />
    </InvoiceList>
  );
}
