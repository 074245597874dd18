import { IconCloudOff } from "@tabler/icons-react";

import { OFFLINE_BANNER_TEXT, useIsOnline } from "@dailies/client/http/use-is-online";

export function OfflineBanner() {
  const isOnline = useIsOnline();
  return (
    <div aria-live="polite">
      {!isOnline && (
        <p className="bg-primary-tint text-primary flex items-center justify-center gap-2 px-4 py-2 text-[0.8125rem] font-medium">
          <IconCloudOff aria-hidden className="size-4 shrink-0" />
          {OFFLINE_BANNER_TEXT}
        </p>
      )}
    </div>
  );
}
