import { TextInput, type TextInputProps, View } from "react-native";
import { twMerge } from "tailwind-merge";

import { useThemeColor } from "@/hooks/use-theme-color";
import { getFieldError } from "@dailies/client/forms/field";

import { type BoundFieldProps, Field, getControlClasses } from "./field";
import { Text } from "./text";

interface InputProps extends TextInputProps {
  /** The accessible name. */
  label: string;
  error?: string;
  /** One character drawn before the text, such as a currency sign. */
  prefix?: string;
}

/** A text input without a visible label or a form binding, as for a search box. */
export function Input({ label, error, prefix, className, ...props }: InputProps) {
  return (
    <View className="justify-center">
      <TextInput
        aria-label={label}
        accessibilityHint={error}
        className={twMerge(
          getControlClasses(error),
          // A line height would misalign single-line text on iOS, so only the size is set.
          "px-3.5 py-3 font-sans text-[16px] text-foreground focus:border-primary",
          prefix && "pl-8",
          props.multiline && "max-h-72 min-h-28",
          className,
        )}
        keyboardAppearance="dark"
        maxFontSizeMultiplier={2}
        placeholderTextColor={useThemeColor("muted")}
        cursorColor={useThemeColor("primary")}
        textAlignVertical={props.multiline ? "top" : "center"}
        {...props}
      />
      {prefix ? (
        <Text aria-hidden variant="muted" className="pointer-events-none absolute left-3.5">
          {prefix}
        </Text>
      ) : null}
    </View>
  );
}

type TextFieldProps = BoundFieldProps<string> & InputProps & { isOptional?: boolean };

export function TextField({ field, label, hint, isOptional, ...input }: TextFieldProps) {
  const error = getFieldError(field);
  return (
    <Field label={label} hint={hint} error={error} isOptional={isOptional}>
      <Input
        label={label}
        error={error}
        value={field.state.value}
        onChangeText={field.handleChange}
        {...input}
      />
    </Field>
  );
}

export function MoneyField(props: TextFieldProps) {
  return <TextField prefix="£" inputMode="decimal" {...props} />;
}
