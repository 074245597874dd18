import { View } from "react-native";

import { ListRow } from "@/components/ui/list-row";
import { StatusTag } from "@/components/ui/status-tag";
import type { PencilResult } from "@dailies/api/types.gen";
import { listResultRows } from "@dailies/client/shoots/labels";
import { useToday } from "@dailies/client/time/hooks";

export function ResultList({ results }: { results: PencilResult[] }) {
  const rows = listResultRows(results, useToday());
  return (
    <View className="gap-2.5">
      {rows.map(({ key, name, detail, tag }) => (
        <ListRow key={key} title={name} subtitle={detail} trailing={<StatusTag {...tag} />} />
      ))}
    </View>
  );
}
