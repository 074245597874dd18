import { FlashList } from "@shopify/flash-list";
import { useIsFocused } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { useRefreshControl } from "@/hooks/use-refresh-control";
import type { PagedList } from "@dailies/client/paging";

import { ListStatus } from "./list-status";
import type { ScreenProps } from "./screen";
import { ScreenFrame, useContentPadding } from "./screen-frame";
import { ScreenHeader } from "./screen-header";
import { Section } from "./section";

interface ListScreenProps<Item> extends ScreenProps {
  list: PagedList<Item>;
  /** The section heading directly above the rows. */
  listTitle?: string;
  getKey: (item: Item) => string;
  /** Rows are recycled, so a row with local state needs a `key` on the stateful component. */
  renderItem: (item: Item) => ReactElement;
  empty?: ReactElement;
  skeleton?: ReactElement;
  /** Scrolls below the rows. */
  listFooter?: ReactNode;
  /** False when the rows set their own spacing. */
  hasRowGap?: boolean;
}

/** A screen that ends in a paged list. `children` scroll above the rows. */
export function ListScreen<Item>({
  list,
  listTitle,
  getKey,
  renderItem,
  empty,
  skeleton,
  listFooter,
  hasRowGap = true,
  topBar,
  footer,
  children,
  ...header
}: ListScreenProps<Item>) {
  const refreshControl = useRefreshControl();
  const isFocused = useIsFocused();
  const contentPadding = useContentPadding();

  return (
    <ScreenFrame topBar={topBar} footer={footer}>
      <FlashList
        data={list.items}
        keyExtractor={getKey}
        renderItem={({ item }) => (
          <View className={hasRowGap ? "pb-2.5" : undefined}>{renderItem(item)}</View>
        )}
        // A covered screen can have no height, which would count as the end of every page.
        onEndReached={isFocused ? list.loadMore : undefined}
        // The default would hold the first visible row in place and hide new rows above it.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={contentPadding}
        ListHeaderComponent={
          <View className={listTitle ? "gap-5 pb-2.5" : "gap-5 pb-5"}>
            <ScreenHeader {...header} />
            {children}
            {listTitle ? <Section title={listTitle} /> : null}
          </View>
        }
        ListFooterComponent={
          <>
            <ListStatus list={list} empty={empty} skeleton={skeleton} />
            {listFooter}
          </>
        }
      />
    </ScreenFrame>
  );
}
