import { getFieldError } from "@dailies/client/forms/field";

import { type BoundFieldProps, Field } from "./field";
import { Input, type InputProps } from "./input";

interface TextFieldProps extends BoundFieldProps<string>, InputProps {
  /** An error from outside the form. The field's own error takes precedence. */
  error?: string;
  inputClassName?: string;
}

export function TextField({
  field,
  label,
  hint,
  error,
  isOptional,
  isLabelHidden,
  className,
  inputClassName,
  ...inputProps
}: TextFieldProps) {
  const labelProps = { label, hint, isOptional, isLabelHidden, className };
  return (
    <Field {...labelProps} error={getFieldError(field) ?? error}>
      <Input
        name={field.name}
        value={field.state.value}
        onValueChange={(value) => field.handleChange(value)}
        className={inputClassName}
        {...inputProps}
      />
    </Field>
  );
}

export function TextareaField(props: TextFieldProps) {
  return (
    <TextField
      render={<textarea />}
      inputClassName="field-sizing-content max-h-72 min-h-28 py-2.5"
      {...props}
    />
  );
}

/** Holds pounds as typed. The form's `toInput` converts them with `parseMoneyText`. */
export function MoneyField(props: TextFieldProps) {
  return (
    <TextField
      adornment="£"
      inputMode="decimal"
      autoComplete="off"
      inputClassName="tabular-nums"
      {...props}
    />
  );
}
