import { Field as BaseField } from "@base-ui/react/field";
import type { ReactNode } from "react";

import { cn } from "@/lib/cn";
import { COMMON_LABELS } from "@dailies/client/common-labels";
import type { FormField } from "@dailies/client/forms/field";

import { FieldError } from "./field-error";

interface LabelProps {
  label: string;
  hint?: ReactNode;
  isOptional?: boolean;
  isLabelHidden?: boolean;
  className?: string;
}

/** The props of every control that is bound to a form field. */
export interface BoundFieldProps<Value> extends LabelProps {
  field: FormField<Value>;
}

interface FieldProps extends LabelProps {
  error?: string;
  /** False when the control is a button or a group, which a `<label>` element must not activate. */
  hasNativeLabel?: boolean;
  children: ReactNode;
}

/** Lays out a Base UI control with its label, hint and error, and links them for screen readers. */
export function Field({
  label,
  hint,
  error,
  isOptional,
  isLabelHidden,
  hasNativeLabel = true,
  className,
  children,
}: FieldProps) {
  return (
    <BaseField.Root
      invalid={error !== undefined}
      className={cn("relative flex min-w-0 flex-col gap-1.5", className)}
    >
      <div className={cn("flex items-baseline justify-between gap-3", isLabelHidden && "sr-only")}>
        <BaseField.Label
          nativeLabel={hasNativeLabel}
          render={hasNativeLabel ? undefined : <span />}
          className="font-medium"
        >
          {label}
        </BaseField.Label>
        {isOptional && (
          <BaseField.Description className="text-muted text-xs">
            {COMMON_LABELS.optional}
          </BaseField.Description>
        )}
      </div>
      {children}
      <BaseField.Error match={error !== undefined} render={<FieldError />}>
        {error}
      </BaseField.Error>
      {hint && error === undefined && (
        <BaseField.Description className="text-muted text-[0.8125rem]">
          {hint}
        </BaseField.Description>
      )}
    </BaseField.Root>
  );
}
