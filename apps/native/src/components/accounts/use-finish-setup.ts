import { useNavigationState } from "expo-router/react-navigation";
import { useEffect, useState } from "react";

import { useDevice } from "@/device/device";
import { useGoBack } from "@/hooks/use-go-back";

/** Returns the success handler of a setup form, which shows `message` and leaves the screen. */
export function useFinishSetup(message: string) {
  const { toasts } = useDevice();
  const goBack = useGoBack();
  const [isSaved, setIsSaved] = useState(false);
  // After the first save, the router ignores the app's routes until their guard has re-rendered.
  const canOpenApp = useNavigationState((state) => state.routeNames.includes("(app)"));

  useEffect(() => {
    if (isSaved && canOpenApp) goBack();
  }, [isSaved, canOpenApp, goBack]);

  return () => {
    toasts.showSuccess(message);
    setIsSaved(true);
  };
}
