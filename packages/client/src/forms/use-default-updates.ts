import { type AnyFormApi, evaluate as isDeepEqual } from "@tanstack/react-form";
import { useEffect, useRef } from "react";

function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === "object" && value !== null && !Array.isArray(value);
}

/** Lists the fields whose default has changed, and whose value is still the previous default. */
export function listDefaultUpdates(
  values: unknown,
  previous: unknown,
  next: unknown,
  path: string[] = [],
): { name: string; value: unknown }[] {
  if (isDeepEqual(previous, next)) return [];
  if (isRecord(values) && isRecord(previous) && isRecord(next)) {
    return Object.keys(next).flatMap((key) =>
      listDefaultUpdates(values[key], previous[key], next[key], [...path, key]),
    );
  }
  return isDeepEqual(values, previous) ? [{ name: path.join("."), value: next }] : [];
}

/**
 * Applies new `defaultValues` to the fields that the user has not changed. TanStack Form stops doing
 * so once any field is touched, and saving would then undo a colleague's edit.
 */
export function useDefaultUpdates(form: AnyFormApi, defaultValues: unknown): void {
  const previousDefaults = useRef(defaultValues);
  useEffect(() => {
    const updates = listDefaultUpdates(form.state.values, previousDefaults.current, defaultValues);
    previousDefaults.current = defaultValues;
    for (const { name, value } of updates) {
      // Validation would clear the server's refusal.
      form.setFieldValue(name, value, { dontUpdateMeta: true, dontValidate: true });
    }
  }, [form, defaultValues]);
}
