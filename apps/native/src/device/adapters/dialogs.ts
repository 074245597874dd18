import { Alert } from "react-native";

import type { Dialogs } from "../dialogs";

export const dialogs: Dialogs = {
  confirm: ({ title, message, confirmLabel, cancelLabel = "Go back", isDestructive }) =>
    new Promise((resolve) => {
      Alert.alert(
        title,
        message,
        [
          { text: cancelLabel, style: "cancel", onPress: () => resolve(false) },
          {
            text: confirmLabel,
            style: isDestructive ? "destructive" : "default",
            onPress: () => resolve(true),
          },
        ],
        { cancelable: true, onDismiss: () => resolve(false) },
      );
    }),
};
