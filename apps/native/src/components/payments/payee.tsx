import { View } from "react-native";

import { Avatar } from "@/components/ui/avatar";
import { Text } from "@/components/ui/text";
import type { Pencil } from "@dailies/api/types.gen";
import { formatPayeeCaption } from "@dailies/client/payments/confirmation";
import { useCounterpart } from "@dailies/client/pencils/parties";

export function Payee({ pencil }: { pencil: Pencil }) {
  const payee = useCounterpart(pencil);
  return (
    <View accessible className="flex-row items-center gap-3">
      <Avatar {...payee} />
      <View className="flex-1">
        <Text variant="strong">{payee.name}</Text>
        <Text variant="caption">{formatPayeeCaption(pencil)}</Text>
      </View>
    </View>
  );
}
