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

export function Switch({ label, hint, value, onChange, disabled }: ToggleProps) {
  const trackColor = { false: useThemeColor("input"), true: useThemeColor("primary") };
  const thumbColor = useThemeColor("foreground");
  return (
    <ListRow
      title={label}
      subtitle={hint}
      trailing={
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
      }
    />
  );
}

export function SwitchField({ field, ...props }: BoundFieldProps<boolean>) {
  return (
    <Field error={getFieldError(field)}>
      <Switch value={field.state.value} onChange={field.handleChange} {...props} />
    </Field>
  );
}
