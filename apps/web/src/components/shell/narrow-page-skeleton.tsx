import type { ReactNode } from "react";

import { ListSkeleton, PageHeaderSkeleton } from "@/components/ui/skeleton";

/** The shape of a page with one centred column. `children` defaults to a list. */
export function NarrowPageSkeleton({ children }: { children?: ReactNode }) {
  return (
    <div className="mx-auto max-w-2xl">
      <PageHeaderSkeleton />
      {children ?? <ListSkeleton />}
    </div>
  );
}
