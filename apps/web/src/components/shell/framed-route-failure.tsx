import type { ErrorComponentProps } from "@tanstack/react-router";

import { PageLayout } from "./page-layout";
import { RouteFailure } from "./route-failure";

/** For a route that has no layout route above it. */
export function FramedRouteFailure(props: ErrorComponentProps) {
  return (
    <PageLayout>
      <RouteFailure {...props} />
    </PageLayout>
  );
}
