import { Alert } from "react-native";

import { DEFAULT_CANCEL_LABEL } from "@dailies/client/confirmation";

import type { Dialogs } from "../dialogs";

export const dialogs: Dialogs = {
  confirm: ({ title, description, confirmLabel, cancelLabel = DEFAULT_CANCEL_LABEL }) =>
    new Promise((resolve) => {
      Alert.alert(
        title,
        description,
        [
          { text: cancelLabel, style: "cancel", onPress: () => resolve(false) },
          { text: confirmLabel, style: "destructive", onPress: () => resolve(true) },
        ],
        { cancelable: true, onDismiss: () => resolve(false) },
      );
    }),
};
