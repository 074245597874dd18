import { COMMON_LABELS } from "@dailies/client/common-labels";
import { getErrorMessage, hasStatus } from "@dailies/client/http/api-error";

import { Button } from "./button";
import { Card } from "./card";
import { Text } from "./text";

export function RetryRow({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  const canRetry = !hasStatus(error, 403, 404);
  return (
    <Card className="flex-row flex-wrap items-center">
      <Text role="alert" className="shrink grow text-sm">
        {getErrorMessage(error)}
      </Text>
      {canRetry && (
        <Button label={COMMON_LABELS.tryAgain} variant="secondary" size="small" onPress={onRetry} />
      )}
    </Card>
  );
}
