import { useEffect, useState } from "react";

const DEBOUNCE_DELAY_MS = 200;

/** Returns `value` once it has stopped changing, so that typing sends one request. */
export function useDebouncedValue<Value extends string | number | null | undefined>(
  value: Value,
): Value {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return debouncedValue;
}
