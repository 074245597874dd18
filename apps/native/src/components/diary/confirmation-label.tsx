import { Text } from "@/components/ui/text";
import { useConfirmationLabel } from "@dailies/client/diary/confirmation";

export function ConfirmationLabel({ confirmedAt }: { confirmedAt: string }) {
  return <Text variant="caption">{useConfirmationLabel(confirmedAt)}</Text>;
}
