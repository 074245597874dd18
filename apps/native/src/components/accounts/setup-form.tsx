import { useNavigationState } from "expo-router/react-navigation";
import { type ReactNode, useEffect, useState } from "react";
import { View } from "react-native";

import { FormScreen } from "@/components/ui/form-screen";
import { Text } from "@/components/ui/text";
import { useDevice } from "@/device/device";
import { useGoBack } from "@/hooks/use-go-back";
import type { FormStatus } from "@dailies/client/forms/field";

import { SetupTopBar } from "./setup-top-bar";

interface SetupFormProps {
  form: FormStatus;
  text: { title: string; description: string; submitLabel: string };
  children: ReactNode;
}

interface SetupSectionProps {
  title: string;
  description: string;
  children: ReactNode;
}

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

/** The screen layout that Profile edit and Company setup share. */
export function SetupForm({ form, text, children }: SetupFormProps) {
  return (
    <FormScreen
      form={form}
      title={text.title}
      subtitle={text.description}
      submitLabel={text.submitLabel}
      topBar={<SetupTopBar />}
    >
      {children}
    </FormScreen>
  );
}

export function SetupSection({ title, description, children }: SetupSectionProps) {
  return (
    <View className="border-line mt-1 gap-4 border-t pt-5">
      <View className="gap-0.5">
        <Text variant="heading" role="heading">
          {title}
        </Text>
        <Text variant="caption">{description}</Text>
      </View>
      {children}
    </View>
  );
}
