import { IconCalendarCheck } from "@tabler/icons-react";

import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import {
  CONFIRM_DIARY_LABEL,
  CONFIRMATION_HINT,
  useDiaryConfirmation,
} from "@dailies/client/diary/confirmation";
import { useIsOnline } from "@dailies/client/http/use-is-online";

export function ConfirmationCard({ isHiddenUnlessStale }: { isHiddenUnlessStale?: boolean }) {
  const isOnline = useIsOnline();
  const confirmation = useDiaryConfirmation();
  if (!confirmation || (isHiddenUnlessStale && !confirmation.isStale)) return null;

  const { label, isConfirmedToday, isStale, mutation } = confirmation;
  const button = (
    <Button
      size="sm"
      className="mt-2.5"
      disabled={!isOnline}
      isPending={mutation.isPending}
      onClick={() => mutation.mutate()}
    >
      {CONFIRM_DIARY_LABEL}
    </Button>
  );
  return (
    <Notice
      tone={isStale ? "primary" : "neutral"}
      icon={IconCalendarCheck}
      className={isStale ? undefined : "bg-card border"}
    >
      <p aria-live="polite" className="font-semibold">
        {label}
      </p>
      <p>{CONFIRMATION_HINT}</p>
      {!isConfirmedToday && button}
    </Notice>
  );
}
