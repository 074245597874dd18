import { CardList } from "@/components/ui/card";
import { StatusTag } from "@/components/ui/status-tag";
import type { PencilResult } from "@dailies/api/types.gen";
import { listResultRows } from "@dailies/client/shoots/results";
import { useToday } from "@dailies/client/time/hooks";

export function ResultList({ results }: { results: PencilResult[] }) {
  const rows = listResultRows(results, useToday());
  return (
    <CardList aria-label="Results" className="not-last:mb-4 empty:hidden">
      {rows.map(({ key, name, detail, tag }) => (
        <li key={key} className="flex items-center justify-between gap-3 px-4 py-2">
          <div className="min-w-0">
            <p className="font-semibold">{name}</p>
            <p className="text-muted text-[0.8125rem]">{detail}</p>
          </div>
          <StatusTag tone={tag.tone}>{tag.label}</StatusTag>
        </li>
      ))}
    </CardList>
  );
}
