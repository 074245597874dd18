import type { Icon } from "@tabler/icons-react";
import type { ReactNode } from "react";

import { cn } from "@/lib/cn";

interface EmptyStateProps {
  icon: Icon;
  title: string;
  description?: ReactNode;
  /** The step that fills the list. */
  action?: ReactNode;
  className?: string;
}

export function EmptyState({
  icon: StateIcon,
  title,
  description,
  action,
  className,
}: EmptyStateProps) {
  return (
    <div
      className={cn(
        "rounded-card bg-card flex flex-col items-center border px-6 py-12 text-center",
        className,
      )}
    >
      <span className="bg-raised text-muted mb-4 flex size-12 items-center justify-center rounded-full">
        <StateIcon aria-hidden stroke={1.5} />
      </span>
      <p className="font-display text-xl text-balance">{title}</p>
      {description && <p className="text-muted mt-1.5 max-w-sm text-balance">{description}</p>}
      {action && (
        <div className="mt-5 flex flex-wrap justify-center gap-2 empty:hidden">{action}</div>
      )}
    </div>
  );
}
