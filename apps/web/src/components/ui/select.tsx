import { Select as BaseSelect } from "@base-ui/react/select";
import { IconCheck, IconChevronDown } from "@tabler/icons-react";

import { cn } from "@/lib/cn";
import { COMMON_LABELS } from "@dailies/client/common-labels";
import { getFieldError } from "@dailies/client/forms/field";

import {
  CHIP_CLASSES,
  INPUT_CLASSES,
  OPTION_CLASSES,
  OPTION_LIST_CLASSES,
  POPUP_CLASSES,
} from "./control-classes";
import { type BoundFieldProps, Field } from "./field";
import type { Option } from "./option";

interface OptionsProps<Value> {
  options: readonly Option<NoInfer<Value>>[];
  /** Shown while the value matches no option. */
  placeholder?: string;
  disabled?: boolean;
}

interface SelectProps<Value> extends OptionsProps<Value> {
  value: Value;
  onValueChange: (value: Value) => void;
  /** `chip` suits a row of filters. */
  variant?: "input" | "chip";
  "aria-label"?: string;
  className?: string;
}

export function Select<Value extends string | number>({
  options,
  value,
  onValueChange,
  placeholder = COMMON_LABELS.choose,
  disabled,
  variant = "input",
  className,
  ...triggerProps
}: SelectProps<Value>) {
  const selectedOption = options.find((option) => option.value === value);
  return (
    <BaseSelect.Root<Value>
      value={selectedOption?.value ?? null}
      onValueChange={(nextValue) => nextValue !== null && onValueChange(nextValue)}
      disabled={disabled}
    >
      <BaseSelect.Trigger
        className={cn(
          variant === "chip"
            ? CHIP_CLASSES
            : [INPUT_CLASSES, "flex items-center justify-between gap-2"],
          className,
        )}
        {...triggerProps}
      >
        <span className={cn("truncate", !selectedOption && "text-muted")}>
          {selectedOption?.label ?? placeholder}
        </span>
        <IconChevronDown aria-hidden className="text-muted size-4 shrink-0" />
      </BaseSelect.Trigger>
      <BaseSelect.Portal>
        <BaseSelect.Positioner alignItemWithTrigger={false} align="start" sideOffset={6}>
          <BaseSelect.Popup className={cn(POPUP_CLASSES, OPTION_LIST_CLASSES)}>
            {options.map((option) => (
              <BaseSelect.Item key={option.value} value={option.value} className={OPTION_CLASSES}>
                <BaseSelect.ItemText className="flex-1">{option.label}</BaseSelect.ItemText>
                <BaseSelect.ItemIndicator>
                  <IconCheck className="text-primary" />
                </BaseSelect.ItemIndicator>
              </BaseSelect.Item>
            ))}
          </BaseSelect.Popup>
        </BaseSelect.Positioner>
      </BaseSelect.Portal>
    </BaseSelect.Root>
  );
}

export function SelectField<Value extends string | number>({
  field,
  options,
  placeholder,
  disabled,
  ...labelProps
}: BoundFieldProps<Value> & OptionsProps<Value>) {
  return (
    <Field {...labelProps} hasNativeLabel={false} error={getFieldError(field)}>
      <Select
        options={options}
        placeholder={placeholder}
        disabled={disabled}
        value={field.state.value}
        onValueChange={field.handleChange}
      />
    </Field>
  );
}
