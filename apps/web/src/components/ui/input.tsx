import { Input as BaseInput } from "@base-ui/react/input";
import type { ReactNode } from "react";

import { cn } from "@/lib/cn";

import { INPUT_CLASSES } from "./control-classes";

export interface InputProps extends Omit<BaseInput.Props, "className"> {
  /** A symbol or an icon inside the input's leading edge. */
  adornment?: ReactNode;
  className?: string;
}

export function Input({ adornment, className, ...props }: InputProps) {
  return (
    <div className="relative flex min-w-0">
      {adornment && (
        <span
          aria-hidden
          className="text-muted pointer-events-none absolute inset-y-0 left-0 flex w-9 items-center justify-center [&_svg]:size-4"
        >
          {adornment}
        </span>
      )}
      <BaseInput className={cn(INPUT_CLASSES, adornment && "pl-8", className)} {...props} />
    </div>
  );
}
