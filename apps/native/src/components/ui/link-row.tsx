import { type Href, router } from "expo-router";

import { ListRow, type ListRowProps } from "./list-row";

export function LinkRow({ href, ...row }: Omit<ListRowProps, "onPress"> & { href: Href }) {
  return <ListRow {...row} onPress={() => router.navigate(href)} />;
}
