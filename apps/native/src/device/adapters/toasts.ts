import { toast } from "burnt";
import { Alert } from "react-native";

import type { Toasts } from "../toasts";

export const toasts: Toasts = {
  showSuccess: (message) =>
    toast({ title: message, preset: "done", haptic: "success", duration: 3 }),
  // A native toast truncates after one or two lines, and a server refusal must be read in full.
  showError: (message) => Alert.alert("That didn't work", message),
};
