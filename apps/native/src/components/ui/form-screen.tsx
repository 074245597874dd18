import { type ComponentRef, useRef, useState } from "react";
import { View } from "react-native";
import type { KeyboardAwareScrollView } from "react-native-keyboard-controller";

import { useUnsavedChangesGuard } from "@/hooks/use-unsaved-changes-guard";
import type { FormStatus } from "@dailies/client/forms/field";

import { Button } from "./button";
import { InvalidFieldsContext } from "./field";
import { Screen, type ScreenProps } from "./screen";
import { SubmitButton } from "./submit-button";

interface FormScreenProps extends ScreenProps {
  form: FormStatus;
  submitLabel: string;
  isSubmitDisabled?: boolean;
  /** Another way to submit the form, offered after its last field. */
  secondarySubmit?: { label: string; submit: FormStatus["submit"] };
}

function measureTop(view: View, ancestor: View): Promise<number> {
  return new Promise((resolve) => view.measureLayout(ancestor, (_left, top) => resolve(top)));
}

/** A screen with a pinned submit button. It guards unsaved input and scrolls to the first error. */
export function FormScreen({
  form,
  submitLabel,
  isSubmitDisabled,
  secondarySubmit,
  footer,
  children,
  ...screen
}: FormScreenProps) {
  const scrollRef = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  const fieldsRef = useRef<View>(null);
  const [invalidFields] = useState(() => new Set<View>());
  useUnsavedChangesGuard(form.hasUnsavedChanges);

  async function scrollToFirstError() {
    const container = fieldsRef.current;
    if (!container || invalidFields.size === 0) return;
    const offsets = await Promise.all(
      [...invalidFields].map((view) => measureTop(view, container)),
    );
    scrollRef.current?.scrollTo({ y: Math.min(...offsets) });
  }

  async function submitForm(submit: FormStatus["submit"]) {
    await submit();
    // The errors are committed by the next frame.
    requestAnimationFrame(scrollToFirstError);
  }

  return (
    <Screen
      {...screen}
      isRefreshable={false}
      scrollRef={scrollRef}
      footer={
        <>
          <SubmitButton
            form={form}
            label={submitLabel}
            disabled={isSubmitDisabled}
            onPress={() => submitForm(form.submit)}
          />
          {footer}
        </>
      }
    >
      <View ref={fieldsRef} collapsable={false} className="gap-5">
        <InvalidFieldsContext value={invalidFields}>{children}</InvalidFieldsContext>
      </View>
      {secondarySubmit && (
        <Button
          label={secondarySubmit.label}
          variant="secondary"
          disabled={form.isSubmitting}
          onPress={() => submitForm(secondarySubmit.submit)}
        />
      )}
    </Screen>
  );
}
