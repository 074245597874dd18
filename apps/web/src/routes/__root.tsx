import { createRootRouteWithContext } from "@tanstack/react-router";

import { NotFound } from "@/components/shell/not-found";
import { PageLayout } from "@/components/shell/page-layout";
import type { Client } from "@dailies/client/client";

export const Route = createRootRouteWithContext<{ client: Client }>()({
  notFoundComponent: () => (
    <PageLayout>
      <NotFound />
    </PageLayout>
  ),
});
