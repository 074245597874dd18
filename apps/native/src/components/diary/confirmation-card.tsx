import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import {
  CONFIRM_DIARY_LABEL,
  CONFIRMATION_HINT,
  useDiaryConfirmation,
} from "@dailies/client/diary/confirmation";
import { useIsOnline } from "@dailies/client/http/use-is-online";

export function ConfirmationCard() {
  const isOnline = useIsOnline();
  const confirmation = useDiaryConfirmation();
  if (!confirmation) return null;

  const { label, isConfirmedToday, mutation } = confirmation;
  return (
    <Card>
      <View className="gap-0.5">
        <Text variant="strong" aria-live="polite">
          {label}
        </Text>
        <Text variant="caption">{CONFIRMATION_HINT}</Text>
      </View>
      {!isConfirmedToday && (
        <Button
          variant="secondary"
          size="small"
          label={CONFIRM_DIARY_LABEL}
          disabled={!isOnline}
          isPending={mutation.isPending}
          onPress={() => mutation.mutate()}
        />
      )}
    </Card>
  );
}
