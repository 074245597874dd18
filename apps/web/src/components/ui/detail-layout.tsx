import { type ReactNode, useId } from "react";

import { SectionLabel } from "./section-label";

/** `summary` comes first on a narrow page, and is the side column on a wide one. */
export function DetailLayout({ summary, children }: { summary: ReactNode; children: ReactNode }) {
  return (
    <div className="grid grid-cols-1 items-start gap-7 lg:grid-cols-[minmax(0,1fr)_24rem]">
      <div className="flex flex-col gap-7 lg:order-last">{summary}</div>
      <div className="flex flex-col gap-7">{children}</div>
    </div>
  );
}

export function DetailSection({ title, children }: { title: string; children: ReactNode }) {
  const titleId = useId();
  return (
    <section aria-labelledby={titleId} className="flex flex-col gap-2.5">
      <SectionLabel id={titleId}>{title}</SectionLabel>
      {children}
    </section>
  );
}
