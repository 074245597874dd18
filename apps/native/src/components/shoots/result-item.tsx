import { ListRow } from "@/components/ui/list-row";
import { StatusTag } from "@/components/ui/status-tag";
import type { ResultRow } from "@dailies/client/shoots/results";

export function ResultItem({ row: { name, detail, tag } }: { row: ResultRow }) {
  return <ListRow title={name} subtitle={detail} trailing={<StatusTag {...tag} />} />;
}
