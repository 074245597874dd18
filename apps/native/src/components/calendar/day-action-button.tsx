import { Button } from "@/components/ui/button";
import { useDevice } from "@/device/device";
import type { CalendarDay } from "@dailies/api/types.gen";
import type { DayAction } from "@dailies/client/calendar/day-details";
import { useToggleUnavailable } from "@dailies/client/calendar/mutations";
import { useIsOnline } from "@dailies/client/http/use-is-online";

export function DayActionButton({ day, action }: { day: CalendarDay; action: DayAction }) {
  const { dialogs } = useDevice();
  const toggle = useToggleUnavailable();
  const isOnline = useIsOnline();

  async function handlePress() {
    if (action.confirmation) {
      const isConfirmed = await dialogs.confirm({ ...action.confirmation, isDestructive: true });
      if (!isConfirmed) return;
    }
    toggle.mutate(day);
  }

  return (
    <Button
      variant="secondary"
      label={action.label}
      disabled={!isOnline}
      isPending={toggle.isPending}
      onPress={handlePress}
    />
  );
}
