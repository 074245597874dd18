import IconChevronLeft from "@tabler/icons-react-native/IconChevronLeft";

import { useGoBack } from "@/hooks/use-go-back";
import { COMMON_LABELS } from "@dailies/client/common-labels";

import { Icon } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

export function BackButton() {
  const goBack = useGoBack();
  return (
    <Touchable className="min-h-11 flex-row items-center gap-1 self-start px-3.5" onPress={goBack}>
      <Icon icon={IconChevronLeft} />
      <Text variant="muted">{COMMON_LABELS.back}</Text>
    </Touchable>
  );
}
