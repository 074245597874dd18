import { IconAlertCircle } from "@tabler/icons-react";
import type { ComponentProps } from "react";

export function FieldError({ children, ...props }: ComponentProps<"div">) {
  return (
    <div {...props} role="alert" className="text-danger flex gap-1.5 text-[0.8125rem]">
      <IconAlertCircle aria-hidden className="mt-px size-4 shrink-0" />
      <span className="min-w-0">{children}</span>
    </div>
  );
}
