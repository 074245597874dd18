import IconSend2 from "@tabler/icons-react-native/IconSend2";
import { View } from "react-native";

import { AlertText } from "@/components/ui/alert-text";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { Input } from "@/components/ui/text-field";
import type { ThreadDetail } from "@dailies/api/types.gen";
import { useComposer } from "@dailies/client/threads/composer";
import { MASKING_HINT, THREAD_LABELS } from "@dailies/client/threads/labels";

export function Composer({ thread, onSend }: { thread: ThreadDetail; onSend: () => void }) {
  const { text, error, canSend, changeText, sendMessage } = useComposer(thread.id, onSend);
  return (
    <>
      {!thread.hasPaidBooking && (
        <Text variant="caption" className="text-xs">
          {MASKING_HINT}
        </Text>
      )}
      {error ? <AlertText message={error} /> : null}
      <View className="flex-row items-end gap-2">
        <View className="flex-1">
          <Input
            label={THREAD_LABELS.compose}
            placeholder={THREAD_LABELS.compose}
            multiline
            error={error}
            value={text}
            onChangeText={changeText}
            className="max-h-32 min-h-12"
          />
        </View>
        <IconButton
          label={THREAD_LABELS.send}
          icon={IconSend2}
          color="background"
          haptic="press"
          disabled={!canSend}
          className="bg-primary rounded-control size-12"
          onPress={sendMessage}
        />
      </View>
    </>
  );
}
