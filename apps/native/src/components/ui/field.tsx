import { createContext, type ReactNode, use, useLayoutEffect, useRef } from "react";
import { View } from "react-native";
import { twJoin } from "tailwind-merge";

import { COMMON_LABELS } from "@dailies/client/common-labels";
import type { FormField } from "@dailies/client/forms/field";

import { AlertText } from "./alert-text";
import { Text } from "./text";

/** The views of the fields that currently show an error. `FormScreen` scrolls to the first. */
export const InvalidFieldsContext = createContext<Set<View> | null>(null);

/** The props of every input that is bound to a form field. */
export interface BoundFieldProps<Value> {
  field: FormField<Value>;
  label: string;
  hint?: string;
}

export interface Option<Value> {
  value: Value;
  label: string;
}

interface FieldProps {
  label?: string;
  hint?: string;
  error?: string;
  isOptional?: boolean;
  children: ReactNode;
}

export function getControlClasses(error: string | undefined): string {
  return twJoin(
    "min-h-12 rounded-control border bg-card",
    error ? "border-danger" : "border-input",
  );
}

/** Lays out a label, a control, and its error or hint. */
export function Field({ label, hint, error, isOptional, children }: FieldProps) {
  const invalidFields = use(InvalidFieldsContext);
  const viewRef = useRef<View>(null);

  useLayoutEffect(() => {
    const view = viewRef.current;
    if (!view || !error) return;
    invalidFields?.add(view);
    return () => void invalidFields?.delete(view);
  }, [invalidFields, error]);

  return (
    <View ref={viewRef} collapsable={false} className="gap-1.5">
      {label ? (
        <View className="flex-row gap-3">
          <Text variant="strong" className="flex-1 text-sm">
            {label}
          </Text>
          {isOptional && <Text variant="caption">{COMMON_LABELS.optional}</Text>}
        </View>
      ) : null}
      {children}
      <AlertText message={error} />
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}
