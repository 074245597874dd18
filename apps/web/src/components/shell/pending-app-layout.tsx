import { useMatches, useRouter } from "@tanstack/react-router";
import { createElement, lazy, Suspense } from "react";

import { PageSkeleton } from "@/components/ui/skeleton";

import { PageLayout } from "./page-layout";

// Loaded on first use, which keeps the header out of the sign-in page's bundle.
const AppHeader = lazy(async () => ({ default: (await import("./app-header")).AppHeader }));

/**
 * The router keeps a layout's pending component until the child route has also loaded, so this one
 * shows the child's skeleton, and the navigation as soon as the account arrives.
 */
export function PendingAppLayout() {
  const { routesById } = useRouter();
  const match = useMatches().at(-1);
  const pendingComponent = match && routesById[match.routeId].options.pendingComponent;
  return (
    <PageLayout
      logoPath="/home"
      header={
        <Suspense>
          <AppHeader />
        </Suspense>
      }
    >
      <Suspense fallback={<PageSkeleton />}>
        {createElement(pendingComponent ?? PageSkeleton)}
      </Suspense>
    </PageLayout>
  );
}
