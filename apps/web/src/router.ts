import { createRouter } from "@tanstack/react-router";

import { NotFound } from "@/components/shell/not-found";
import { RouteFailure } from "@/components/shell/route-failure";
import { PageSkeleton } from "@/components/ui/skeleton";
import type { EmailChange } from "@dailies/api/types.gen";
import type { Client } from "@dailies/client/client";
import type { UserRole } from "@dailies/rules/accounts";

import { routeTree } from "./routeTree.gen";

declare module "@tanstack/react-router" {
  interface Register {
    router: ReturnType<typeof createAppRouter>;
  }
  /** What awaits a mailed code. A mobile browser can reload the page while the mail is read. */
  interface HistoryState {
    codeRecipient?: string;
    emailChange?: EmailChange;
  }
  interface StaticDataRouteOption {
    /** The only role that may open the route. Other users are sent home. */
    role?: UserRole;
  }
}

export function createAppRouter(client: Client) {
  return createRouter({
    routeTree,
    context: { client },
    scrollRestoration: true,
    defaultPreload: "intent",
    // TanStack Query decides what is stale.
    defaultPreloadStaleTime: 0,
    // One record's page must not inherit the state of another's.
    defaultRemountDeps: ({ params }) => params,
    defaultPendingMs: 150,
    defaultPendingMinMs: 0,
    defaultPendingComponent: PageSkeleton,
    defaultErrorComponent: RouteFailure,
    defaultNotFoundComponent: NotFound,
  });
}
