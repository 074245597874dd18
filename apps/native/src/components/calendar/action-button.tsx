import { View } from "react-native";

import { Button, type ButtonProps } from "@/components/ui/button";
import { useDevice } from "@/device/device";
import { type CalendarAction, useCalendarAction } from "@dailies/client/calendar/actions";
import { useIsOnline } from "@dailies/client/http/use-is-online";

interface ActionButtonProps extends Pick<ButtonProps, "size" | "className"> {
  action: CalendarAction;
}

export function ActionButton({ action, ...button }: ActionButtonProps) {
  const { dialogs } = useDevice();
  const mutation = useCalendarAction(action);
  const isOnline = useIsOnline();

  async function handlePress() {
    if (!action.confirmation || (await dialogs.confirm(action.confirmation))) mutation.mutate();
  }

  return (
    <Button
      variant="secondary"
      label={action.label}
      disabled={!isOnline}
      isPending={mutation.isPending}
      onPress={handlePress}
      {...button}
    />
  );
}

export function ActionRow({ actions }: { actions: CalendarAction[] }) {
  if (actions.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-2">
      {actions.map((action) => (
        <ActionButton key={action.label} action={action} size="small" className="grow px-3" />
      ))}
    </View>
  );
}
