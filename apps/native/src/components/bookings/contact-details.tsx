import IconMail from "@tabler/icons-react-native/IconMail";
import IconPhone from "@tabler/icons-react-native/IconPhone";
import { Linking, View } from "react-native";

import { ListRow } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { useDevice } from "@/device/device";
import type { Contact } from "@dailies/api/types.gen";
import { listContactLinks } from "@dailies/client/bookings/contact";

const ICONS = { phone: IconPhone, email: IconMail };
const FAILURE_MESSAGES = {
  phone: "The call wasn’t started.",
  email: "No mail app could be opened.",
};

export function ContactDetails({ contact }: { contact: Contact }) {
  const { toasts } = useDevice();
  return (
    <View className="gap-2.5">
      {listContactLinks(contact).map(({ kind, label, value, url }) => (
        <ListRow
          key={kind}
          icon={ICONS[kind]}
          title={value}
          trailing={false}
          onPress={() => Linking.openURL(url).catch(() => toasts.showError(FAILURE_MESSAGES[kind]))}
        >
          <Text variant="strong" className="text-primary text-sm">
            {label}
          </Text>
        </ListRow>
      ))}
    </View>
  );
}
