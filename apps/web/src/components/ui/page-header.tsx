import type { Icon } from "@tabler/icons-react";
import type { ReactNode } from "react";

import { cn } from "@/lib/cn";

/** A longer title, such as a full name, would fill much of a small window at the usual size. */
const MAX_LARGE_TITLE_LENGTH = 32;

interface PageHeaderProps {
  /** The heading and the document's title. */
  title: string;
  /** Replaces the heading's text when it needs markup. */
  heading?: ReactNode;
  eyebrow?: ReactNode;
  actions?: ReactNode;
  /** A sentence, or a row of `Fact`s. */
  children?: ReactNode;
}

export function DocumentTitle({ title }: { title: string }) {
  return <title>{`${title} · Dailies`}</title>;
}

export function PageHeader({ title, heading, eyebrow, actions, children }: PageHeaderProps) {
  const isLong = title.length > MAX_LARGE_TITLE_LENGTH;
  return (
    <header className="mb-7 flex flex-wrap items-center justify-between gap-x-6 gap-y-4">
      <DocumentTitle title={title} />
      <div className={cn("min-w-0 grow", isLong ? "basis-120" : "basis-72")}>
        {eyebrow && <p className="eyebrow text-muted mb-1.5">{eyebrow}</p>}
        <h1
          className={cn(
            "font-display",
            isLong
              ? "text-[1.625rem]/[1.2] sm:text-[2rem]/[1.2]"
              : "text-[2rem]/[1.15] sm:text-[2.5rem]/[1.2]",
          )}
        >
          {heading ?? title}
        </h1>
        {children && (
          <div className="text-muted mt-2 flex flex-wrap gap-x-5 gap-y-1.5">{children}</div>
        )}
      </div>
      {actions && <div className="flex flex-wrap items-center gap-2">{actions}</div>}
    </header>
  );
}

/** A short text with a leading icon, such as a date or a location. */
export function Fact({ icon: FactIcon, children }: { icon: Icon; children: ReactNode }) {
  return (
    <span className="flex min-w-0 gap-2">
      <FactIcon aria-hidden className="mt-0.5 size-4 shrink-0" />
      <span className="min-w-0">{children}</span>
    </span>
  );
}
