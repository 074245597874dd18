import { IconAlertTriangle, IconRefresh } from "@tabler/icons-react";

import { COMMON_LABELS } from "@dailies/client/common-labels";
import { getErrorMessage } from "@dailies/client/http/api-error";

import { Button } from "./button";
import { EmptyState } from "./empty-state";

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  return (
    <div role="alert">
      <EmptyState
        icon={IconAlertTriangle}
        title={COMMON_LABELS.loadFailed}
        description={getErrorMessage(error)}
        action={
          <Button icon={IconRefresh} onClick={() => onRetry()}>
            {COMMON_LABELS.tryAgain}
          </Button>
        }
      />
    </div>
  );
}
