import { Button, type ButtonProps } from "@/components/ui/button";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { type CalendarAction, useCalendarAction } from "@dailies/client/calendar/actions";
import { useIsOnline } from "@dailies/client/http/use-is-online";

export function ActionButton({
  action,
  size,
}: {
  action: CalendarAction;
  size?: ButtonProps["size"];
}) {
  const { isPending, mutate, mutateAsync } = useCalendarAction(action);
  const isOnline = useIsOnline();
  const { label, confirmation } = action;

  if (!confirmation) {
    return (
      <Button size={size} disabled={!isOnline} isPending={isPending} onClick={() => mutate()}>
        {label}
      </Button>
    );
  }
  return (
    <ConfirmDialog
      trigger={<Button size={size}>{label}</Button>}
      {...confirmation}
      onConfirm={() => mutateAsync()}
    />
  );
}

export function ActionRow({ actions }: { actions: CalendarAction[] }) {
  return (
    <div className="flex flex-wrap gap-2 empty:hidden">
      {actions.map((action) => (
        <ActionButton key={action.label} action={action} size="sm" />
      ))}
    </div>
  );
}
