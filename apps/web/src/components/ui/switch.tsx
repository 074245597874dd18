import { Field as BaseField } from "@base-ui/react/field";
import { Switch as BaseSwitch } from "@base-ui/react/switch";
import type { ReactNode } from "react";

import { cn } from "@/lib/cn";
import { getFieldError } from "@dailies/client/forms/field";

import type { BoundFieldProps } from "./field";

interface SwitchProps extends Omit<BaseSwitch.Root.Props, "className"> {
  label: string;
  description?: ReactNode;
  className?: string;
}

/** The control alone. Outside a field it needs an `aria-label`. */
export function SwitchControl(props: Omit<BaseSwitch.Root.Props, "className">) {
  return (
    <BaseSwitch.Root
      className="bg-input data-checked:bg-primary relative flex h-6 w-11 shrink-0 cursor-pointer rounded-full p-0.5 transition-colors before:absolute before:inset-x-0 before:-inset-y-2.5 data-disabled:opacity-50"
      {...props}
    >
      <BaseSwitch.Thumb className="bg-foreground data-checked:bg-background size-5 rounded-full data-checked:translate-x-5 motion-safe:transition-transform" />
    </BaseSwitch.Root>
  );
}

export function Switch({ label, description, className, ...props }: SwitchProps) {
  return (
    <BaseField.Root className={cn("flex min-h-11 items-center justify-between gap-4", className)}>
      <div className="min-w-0">
        <BaseField.Label className="cursor-pointer font-medium">{label}</BaseField.Label>
        {description && (
          <BaseField.Description className="text-muted text-[0.8125rem]">
            {description}
          </BaseField.Description>
        )}
      </div>
      <SwitchControl {...props} />
    </BaseField.Root>
  );
}

export function SwitchField({ field, label, hint }: BoundFieldProps<boolean>) {
  return (
    <Switch
      label={label}
      description={getFieldError(field) ?? hint}
      checked={field.state.value}
      onCheckedChange={(isChecked) => field.handleChange(isChecked)}
    />
  );
}
