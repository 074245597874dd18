import { Radio } from "@base-ui/react/radio";
import { RadioGroup as BaseRadioGroup } from "@base-ui/react/radio-group";
import { useId } from "react";

import { cn } from "@/lib/cn";
import { getFieldError } from "@dailies/client/forms/field";

import { type BoundFieldProps, Field } from "./field";
import type { Option } from "./option";

interface OptionsProps<Value> {
  options: readonly Option<NoInfer<Value>>[];
  /** `segmented` suits a few short labels. `cards` also shows each option's description. */
  variant?: "segmented" | "cards";
}

interface RadioGroupProps<Value> extends OptionsProps<Value> {
  value: Value | null;
  onValueChange: (value: NoInfer<Value>) => void;
  "aria-label"?: string;
  className?: string;
}

function Segment({ option }: { option: Option<string | number> }) {
  const labelId = useId();
  return (
    <Radio.Root
      value={option.value}
      aria-labelledby={labelId}
      className="text-muted hover:text-foreground data-checked:border-input group-not-has-data-checked/segments:border-input data-checked:bg-raised data-checked:text-foreground flex min-h-8.5 flex-1 cursor-pointer items-center justify-center rounded-lg border border-transparent px-3 text-center font-medium whitespace-nowrap select-none pointer-coarse:min-h-11"
    >
      <span id={labelId}>{option.label}</span>
    </Radio.Root>
  );
}

function RadioCard({ option }: { option: Option<string | number> }) {
  const labelId = useId();
  const descriptionId = useId();
  return (
    <Radio.Root
      value={option.value}
      aria-labelledby={labelId}
      aria-describedby={descriptionId}
      className="group rounded-card bg-card hover:border-input data-checked:border-primary flex cursor-pointer gap-3.5 border p-4.5 transition-colors"
    >
      <span className="border-input group-data-checked:border-primary mt-0.5 size-5 shrink-0 rounded-full border group-data-checked:border-6" />
      <span className="flex min-w-0 flex-col gap-0.5">
        <span id={labelId} className="text-base font-semibold">
          {option.label}
        </span>
        <span id={descriptionId} className="text-muted">
          {option.description}
        </span>
      </span>
    </Radio.Root>
  );
}

export function RadioGroup<Value extends string | number>({
  options,
  variant = "segmented",
  onValueChange,
  className,
  ...props
}: RadioGroupProps<Value>) {
  const Item = variant === "cards" ? RadioCard : Segment;
  return (
    <BaseRadioGroup<Value | null>
      onValueChange={(value) => value !== null && onValueChange(value)}
      className={cn(
        variant === "cards"
          ? "grid gap-3"
          : "group/segments rounded-control bg-background flex flex-wrap gap-1 border p-1",
        className,
      )}
      {...props}
    >
      {options.map((option) => (
        <Item key={option.value} option={option} />
      ))}
    </BaseRadioGroup>
  );
}

export function RadioField<Value extends string | number>({
  field,
  options,
  variant,
  ...labelProps
}: BoundFieldProps<Value> & OptionsProps<Value>) {
  return (
    <Field {...labelProps} hasNativeLabel={false} error={getFieldError(field)}>
      <RadioGroup
        options={options}
        variant={variant}
        value={field.state.value}
        onValueChange={field.handleChange}
      />
    </Field>
  );
}
