import { View } from "react-native";
import { twJoin } from "tailwind-merge";

import { getFieldError } from "@dailies/client/forms/field";

import { type BoundFieldProps, Field, type Option } from "./field";
import { Text } from "./text";
import { Touchable } from "./touchable";

interface SegmentedProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segmented<Value>({ label, options, value, onChange }: SegmentedProps<Value>) {
  // Without a selected segment, only their borders show that the options are buttons.
  const hasSelection = options.some((option) => option.value === value);
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="border-line bg-card flex-row gap-0.5 rounded-xl border p-0.5"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            haptic="selection"
            className={twJoin(
              "min-h-11 shrink grow justify-center rounded-control border px-2",
              // A pair has equal widths. More segments only fit when sized by their labels.
              options.length === 2 && "basis-0",
              isSelected || !hasSelection ? "border-input" : "border-transparent",
              isSelected && "bg-raised",
            )}
            onPress={() => onChange(option.value)}
          >
            <Text variant={isSelected ? "strong" : "muted"} className="text-center text-sm">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

export function SegmentedField<Value>({
  field,
  label,
  hint,
  options,
}: BoundFieldProps<Value> & { options: readonly Option<NoInfer<Value>>[] }) {
  return (
    <Field label={label} hint={hint} error={getFieldError(field)}>
      <Segmented
        label={label}
        options={options}
        value={field.state.value}
        onChange={field.handleChange}
      />
    </Field>
  );
}
