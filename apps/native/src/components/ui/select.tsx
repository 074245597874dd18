import { Picker } from "@react-native-picker/picker";
import IconSelector from "@tabler/icons-react-native/IconSelector";
import { useState } from "react";
import { Platform, View } from "react-native";
import { twMerge } from "tailwind-merge";

import { useThemeColor } from "@/hooks/use-theme-color";
import { COMMON_LABELS } from "@dailies/client/common-labels";
import { getFieldError } from "@dailies/client/forms/field";

import { Button } from "./button";
import { DisclosureButton } from "./disclosure-button";
import { type BoundFieldProps, Field, getControlClasses, type Option } from "./field";
import { Sheet } from "./sheet";

interface SelectOptions<Value> {
  options: readonly Option<Value>[];
  /** Shown while the value matches no option. */
  placeholder?: string;
  disabled?: boolean;
}

interface SelectProps<Value> extends SelectOptions<Value> {
  /** The accessible name. */
  label: string;
  value: Value;
  onChange: (value: Value) => void;
  error?: string;
}

/** The platform's picker: a dialog on Android, and a wheel in a sheet on iOS. */
export function Select<Value>({
  label,
  value,
  onChange,
  options,
  placeholder = COMMON_LABELS.choose,
  disabled = false,
  error,
}: SelectProps<Value>) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const textColor = useThemeColor("foreground");
  const mutedColor = useThemeColor("muted");
  const selectedOption = options.find((option) => option.value === value);
  // Native pickers select by index, so the placeholder item stays after the first choice.
  const [wasInitiallyEmpty] = useState(!selectedOption);
  const closeSheet = () => setIsSheetOpen(false);

  function selectOption(pickerValue: string) {
    const pickedOption = options.find((option) => String(option.value) === pickerValue);
    if (pickedOption) onChange(pickedOption.value);
  }

  const picker = (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      enabled={!disabled}
      selectedValue={selectedOption ? String(value) : ""}
      onValueChange={selectOption}
      style={{ color: selectedOption ? textColor : mutedColor }}
      itemStyle={{ color: textColor }}
      dropdownIconColor={mutedColor}
    >
      {(wasInitiallyEmpty || !selectedOption) && <Picker.Item label={placeholder} value="" />}
      {options.map((option) => (
        <Picker.Item key={String(option.value)} label={option.label} value={String(option.value)} />
      ))}
    </Picker>
  );

  if (Platform.OS !== "ios") {
    return (
      <View
        className={twMerge(getControlClasses(error), "justify-center", disabled && "opacity-50")}
      >
        {picker}
      </View>
    );
  }
  return (
    <>
      <DisclosureButton
        label={label}
        valueText={selectedOption?.label}
        placeholder={placeholder}
        icon={IconSelector}
        error={error}
        disabled={disabled}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        title={label}
        isOpen={isSheetOpen}
        onClose={closeSheet}
        footer={<Button label={COMMON_LABELS.done} onPress={closeSheet} />}
      >
        {picker}
      </Sheet>
    </>
  );
}

export function SelectField<Value>({
  field,
  label,
  hint,
  ...select
}: BoundFieldProps<Value> & SelectOptions<NoInfer<Value>>) {
  const error = getFieldError(field);
  return (
    <Field label={label} hint={hint} error={error}>
      <Select
        label={label}
        value={field.state.value}
        onChange={field.handleChange}
        error={error}
        {...select}
      />
    </Field>
  );
}
