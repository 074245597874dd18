import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";

import { useDevice } from "@/device/device";
import { DISCARD_CHANGES_CONFIRMATION } from "@dailies/client/confirmation";

/** Asks for confirmation before the back button or gesture removes a screen with unsaved input. */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): void {
  const { dialogs } = useDevice();
  const navigation = useNavigation();

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (await dialogs.confirm(DISCARD_CHANGES_CONFIRMATION)) navigation.dispatch(data.action);
  });
}
