import { IconCloudOff } from "@tabler/icons-react";
import { useQueryErrorResetBoundary } from "@tanstack/react-query";
import { type ErrorComponentProps, useRouter } from "@tanstack/react-router";
import { useEffect } from "react";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { ErrorState } from "@/components/ui/error-state";
import { DocumentTitle } from "@/components/ui/page-header";
import { useClient } from "@dailies/client/context";
import { getErrorMessage, hasStatus } from "@dailies/client/http/api-error";
import { useIsOnline } from "@dailies/client/http/use-is-online";

import { NotFound, NotFoundNotice } from "./not-found";

export function RouteFailure({ error }: ErrorComponentProps) {
  const router = useRouter();
  const { connection } = useClient();
  const isOnline = useIsOnline();
  const queryErrorBoundary = useQueryErrorResetBoundary();

  // Lets failed suspense queries fetch again when the route next renders.
  useEffect(() => queryErrorBoundary.reset(), [queryErrorBoundary]);

  useEffect(
    () =>
      connection.subscribe(() => {
        if (connection.isOnline()) void router.invalidate();
      }),
    [connection, router],
  );

  // The client is already redirecting to the sign-in page.
  if (hasStatus(error, 401)) return null;
  // A loader receives a 400 when the address holds a malformed id.
  if (hasStatus(error, 400)) return <NotFound />;
  if (hasStatus(error, 404)) return <NotFoundNotice reason={getErrorMessage(error)} />;
  const title = isOnline ? "Page not loaded" : "Offline";
  return (
    <div className="mx-auto max-w-xl sm:pt-16">
      <DocumentTitle title={title} />
      <h1 className="sr-only">{title}</h1>
      {isOnline ? (
        <ErrorState error={error} onRetry={() => router.invalidate()} />
      ) : (
        <EmptyState
          icon={IconCloudOff}
          title="This page needs a connection"
          description="It will open by itself when you’re back online."
          action={<Button onClick={() => router.history.back()}>Go back</Button>}
        />
      )}
    </div>
  );
}
