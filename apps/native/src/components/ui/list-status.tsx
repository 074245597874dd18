import type { ReactNode } from "react";
import { View } from "react-native";

import { isListEmpty, type PagedList } from "@dailies/client/paging";

import { LoadingState } from "./query-boundary";
import { RetryRow } from "./retry-row";
import { Spinner } from "./spinner";

interface ListStatusProps {
  list: PagedList<unknown>;
  empty?: ReactNode;
  skeleton?: ReactNode;
}

/** The end of a list: `empty`, a loading state or a retry row. */
export function ListStatus({ list, empty, skeleton }: ListStatusProps) {
  return (
    <View>
      {isListEmpty(list) && empty}
      {list.isPending && <LoadingState skeleton={skeleton} />}
      {list.isLoadingMore && <Spinner />}
      {list.error && <RetryRow error={list.error} onRetry={list.retry} />}
    </View>
  );
}
