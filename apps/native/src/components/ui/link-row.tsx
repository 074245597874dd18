import { openPath } from "@/components/navigation/open-path";

import { ListRow, type ListRowProps } from "./list-row";

export function LinkRow({ href, ...row }: Omit<ListRowProps, "onPress"> & { href: string }) {
  return <ListRow {...row} onPress={() => openPath(href)} />;
}
