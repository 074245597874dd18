import type { ReactNode } from "react";
import { View } from "react-native";

import { isListEmpty, type PagedList } from "@dailies/client/paging";

import { LoadingState } from "./query-boundary";
import { RetryRow } from "./retry-row";
import { Spinner } from "./spinner";

/** The end of a list: `empty`, a loading state or a retry row. */
export function ListStatus({ list, empty }: { list: PagedList<unknown>; empty?: ReactNode }) {
  return (
    <View>
      {isListEmpty(list) && empty}
      {list.isPending && <LoadingState />}
      {list.isLoadingMore && <Spinner />}
      {list.error && <RetryRow error={list.error} onRetry={list.retry} />}
    </View>
  );
}
