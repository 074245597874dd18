import type { ReactNode } from "react";

import { Card } from "./card";
import { SectionLabel } from "./section-label";

export function CardSection({ title, children }: { title: string; children: ReactNode }) {
  return (
    <section aria-label={title} className="min-w-0">
      <Card className="flex flex-col gap-3.5">
        <SectionLabel>{title}</SectionLabel>
        {children}
      </Card>
    </section>
  );
}
