import { Checkbox as BaseCheckbox } from "@base-ui/react/checkbox";
import { Field as BaseField } from "@base-ui/react/field";
import { IconCheck } from "@tabler/icons-react";
import type { ReactNode } from "react";

import { cn } from "@/lib/cn";

interface CheckboxProps extends Omit<BaseCheckbox.Root.Props, "className"> {
  label: ReactNode;
  isLabelHidden?: boolean;
  className?: string;
}

export function Checkbox({ label, isLabelHidden, className, ...props }: CheckboxProps) {
  return (
    <BaseField.Root className={className}>
      <BaseField.Label className="relative flex min-h-9 cursor-pointer items-center gap-3 py-1 pointer-coarse:min-h-11">
        <BaseCheckbox.Root
          className="border-input text-background data-checked:border-primary data-checked:bg-primary flex size-5 shrink-0 items-center justify-center rounded-md border data-disabled:opacity-50"
          {...props}
        >
          <BaseCheckbox.Indicator>
            <IconCheck aria-hidden stroke={3} className="size-3.5" />
          </BaseCheckbox.Indicator>
        </BaseCheckbox.Root>
        <span className={cn("min-w-0 flex-1", isLabelHidden && "sr-only")}>{label}</span>
      </BaseField.Label>
    </BaseField.Root>
  );
}
