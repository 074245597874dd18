import { Switch as NativeSwitch, View } from "react-native";

import { useThemeColor } from "@/hooks/use-theme-color";
import { getFieldError } from "@dailies/client/forms/field";

import { type BoundFieldProps, Field } from "./field";
import { ListRow } from "./list-row";

export interface ToggleProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The control alone. Only screen readers present its `label`. */
export function SwitchControl({ label, value, onChange, disabled }: Omit<ToggleProps, "hint">) {
  const trackColor = { false: useThemeColor("input"), true: useThemeColor("primary") };
  const thumbColor = useThemeColor("foreground");
  return (
    <View>
      <NativeSwitch
        accessibilityLabel={label}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        trackColor={trackColor}
        thumbColor={thumbColor}
        ios_backgroundColor={trackColor.false}
      />
    </View>
  );
}

export function Switch({ hint, ...control }: ToggleProps) {
  return (
    <ListRow title={control.label} subtitle={hint} trailing={<SwitchControl {...control} />} />
  );
}

export function SwitchField({ field, ...props }: BoundFieldProps<boolean>) {
  return (
    <Field error={getFieldError(field)}>
      <Switch value={field.state.value} onChange={field.handleChange} {...props} />
    </Field>
  );
}
