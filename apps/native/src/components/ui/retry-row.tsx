import IconAlertTriangle from "@tabler/icons-react-native/IconAlertTriangle";
import IconRefresh from "@tabler/icons-react-native/IconRefresh";
import { View } from "react-native";

import { COMMON_LABELS } from "@dailies/client/common-labels";
import { getErrorMessage, hasStatus } from "@dailies/client/http/api-error";

import { Button } from "./button";
import { Card } from "./card";
import { Icon } from "./icon";
import { Text } from "./text";

export function RetryRow({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  const canRetry = !hasStatus(error, 403, 404);
  const title = hasStatus(error, 404) ? "Not found" : COMMON_LABELS.loadFailed;
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <View className="bg-raised size-11 items-center justify-center rounded-full">
          <Icon icon={IconAlertTriangle} size={22} />
        </View>
        <View className="flex-1 gap-0.5">
          <Text variant="strong">{title}</Text>
          <Text role="alert" variant="caption">
            {getErrorMessage(error)}
          </Text>
        </View>
      </View>
      {canRetry && (
        <Button
          label={COMMON_LABELS.tryAgain}
          icon={IconRefresh}
          variant="secondary"
          size="small"
          onPress={onRetry}
        />
      )}
    </Card>
  );
}
