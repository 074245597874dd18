import { type ReactNode, useId } from "react";

import { Card } from "@/components/ui/card";

interface SettingsSectionProps {
  title: string;
  description: ReactNode;
  children: ReactNode;
}

export function SettingsSection({ title, description, children }: SettingsSectionProps) {
  const titleId = useId();
  return (
    <section
      aria-labelledby={titleId}
      className="grid gap-x-10 gap-y-4 border-t py-7 lg:grid-cols-[16rem_1fr]"
    >
      <div>
        <h2 id={titleId} className="font-display text-xl">
          {title}
        </h2>
        <p className="text-muted mt-1">{description}</p>
      </div>
      <Card className="flex flex-col gap-4 self-start">{children}</Card>
    </section>
  );
}

/** A line of text with one action beside it. */
export function SettingsRow({ action, children }: { action: ReactNode; children: ReactNode }) {
  return (
    <div className="flex flex-wrap items-center justify-between gap-3">
      <div className="min-w-0 grow basis-40">{children}</div>
      {action}
    </div>
  );
}
