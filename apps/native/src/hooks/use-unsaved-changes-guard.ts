import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";

import { useDevice } from "@/device/device";

/** Asks for confirmation before the back button or gesture removes a screen with unsaved input. */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): void {
  const { dialogs } = useDevice();
  const navigation = useNavigation();

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const shouldDiscard = await dialogs.confirm({
      title: "Discard your changes?",
      message: "What you have typed here has not been saved.",
      confirmLabel: "Discard",
      cancelLabel: "Keep editing",
      isDestructive: true,
    });
    if (shouldDiscard) navigation.dispatch(data.action);
  });
}
