import type { ReactNode } from "react";
import { View } from "react-native";

import { hasStatus } from "@dailies/client/http/api-error";

import { RetryRow } from "./retry-row";
import { Screen } from "./screen";
import type { ScreenHeaderProps } from "./screen-header";
import { SkeletonRows } from "./skeleton";
import { Spinner } from "./spinner";

interface QueryState<Data> {
  data: Data | undefined;
  error: unknown;
  refetch: () => unknown;
}

interface QueryBoundaryProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Cached data survives a failed refetch, unless the server says that access to it has ended. */
function getVisibleData<Data>(query: QueryState<Data>): Data | undefined {
  return hasStatus(query.error, 403, 404) ? undefined : query.data;
}

export function LoadingState({ skeleton }: { skeleton?: ReactNode }) {
  return (
    <View className="gap-5">
      {skeleton ?? <SkeletonRows />}
      <Spinner />
    </View>
  );
}

/** Renders the data, a loading state or a retry row. Requests time out after 15 seconds. */
export function QueryBoundary<Data>({ query, skeleton, children }: QueryBoundaryProps<Data>) {
  const data = getVisibleData(query);
  if (data !== undefined) return children(data);
  if (query.error) return <RetryRow error={query.error} onRetry={query.refetch} />;
  return <LoadingState skeleton={skeleton} />;
}

/** A `QueryBoundary` whose `children` render a whole screen. `title` shows until they can. */
export function QueryScreen<Data>({
  title,
  eyebrow,
  ...boundary
}: QueryBoundaryProps<Data> & Pick<ScreenHeaderProps, "title" | "eyebrow">) {
  const data = getVisibleData(boundary.query);
  if (data !== undefined) return boundary.children(data);
  return (
    <Screen title={title} eyebrow={eyebrow}>
      <QueryBoundary {...boundary} />
    </Screen>
  );
}
