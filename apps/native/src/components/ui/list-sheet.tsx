import type { ReactElement } from "react";
import { FlatList } from "react-native";

import type { PagedList } from "@dailies/client/paging";

import { ListStatus } from "./list-status";
import { SheetFrame, type SheetProps } from "./sheet";

interface ListSheetProps<Item> extends Omit<SheetProps, "children"> {
  list: PagedList<Item>;
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  /** Scrolls above the rows. */
  header?: ReactElement;
  empty?: ReactElement;
}

/** A sheet that holds a virtualised list. Unlike FlashList, FlatList takes its content's height. */
export function ListSheet<Item>({
  list,
  getKey,
  renderItem,
  header,
  empty,
  ...frame
}: ListSheetProps<Item>) {
  return (
    <SheetFrame {...frame}>
      <FlatList
        data={list.items}
        keyExtractor={getKey}
        renderItem={({ item }) => renderItem(item)}
        onEndReached={list.loadMore}
        contentContainerClassName="gap-2.5 px-5 pb-1.5"
        ListHeaderComponent={header}
        ListFooterComponent={<ListStatus list={list} empty={empty} />}
      />
    </SheetFrame>
  );
}
