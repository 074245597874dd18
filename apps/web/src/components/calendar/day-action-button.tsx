import { Button } from "@/components/ui/button";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import type { CalendarDay } from "@dailies/api/types.gen";
import type { DayAction } from "@dailies/client/calendar/day-details";
import { useToggleUnavailable } from "@dailies/client/calendar/mutations";
import { useIsOnline } from "@dailies/client/http/use-is-online";

export function DayActionButton({ day, action }: { day: CalendarDay; action: DayAction }) {
  const toggle = useToggleUnavailable();
  const isOnline = useIsOnline();
  const { label, confirmation } = action;

  if (!confirmation) {
    return (
      <Button disabled={!isOnline} isPending={toggle.isPending} onClick={() => toggle.mutate(day)}>
        {label}
      </Button>
    );
  }
  return (
    <ConfirmDialog
      trigger={<Button>{label}</Button>}
      title={confirmation.title}
      description={confirmation.message}
      confirmLabel={confirmation.confirmLabel}
      onConfirm={() => toggle.mutateAsync(day)}
    />
  );
}
