import { Link } from "@tanstack/react-router";

import { cn } from "@/lib/cn";
import type { Crewing } from "@dailies/client/shoots/crewing";
import type { GridRow } from "@dailies/client/shoots/grid";
import { formatRoleApplicants, formatRoleTerms } from "@dailies/client/shoots/grid-labels";
import { getGradeName } from "@dailies/rules/roles";

import { CrewLineCells, OpenLineCells } from "./grid-lines";

interface RoleRowsProps {
  row: GridRow;
  crewing: Crewing;
  isSelected: boolean;
  onSelect: () => void;
}

export function RoleRows({ row, crewing, isSelected, onSelect }: RoleRowsProps) {
  const { role, lines } = row;
  const hasOpenLine = row.openCounts.size > 0;
  const applicants = formatRoleApplicants(role);
  const heading = (
    <th
      scope="rowgroup"
      rowSpan={lines.length + (hasOpenLine ? 1 : 0)}
      className={cn(
        "sticky left-0 z-2 bg-inherit p-0 align-top",
        isSelected && "shadow-[inset_3px_0_var(--color-primary)]",
      )}
    >
      <button
        type="button"
        aria-pressed={isSelected}
        className="hover:text-primary aria-pressed:text-primary block w-full py-1.5 pr-2 pl-4 text-left -outline-offset-2"
        onClick={onSelect}
      >
        <span className="block font-semibold">{getGradeName(role.grade)}</span>{" "}
        <span className="text-muted block text-xs font-normal">{formatRoleTerms(role)}</span>
      </button>
      {applicants && (
        <Link
          to="/jobs/$id"
          params={{ id: role.id }}
          search={{ tab: "applicants" }}
          className="text-free block pt-0.5 pb-2 pl-4 text-left text-xs font-medium underline underline-offset-4 -outline-offset-2 pointer-coarse:py-3.5"
        >
          {applicants}
        </Link>
      )}
    </th>
  );
  return (
    <tbody className={cn("border-t", isSelected ? "bg-raised" : "bg-card")}>
      {lines.map((line, index) => (
        <tr key={line.key} className="bg-inherit">
          {index === 0 && heading}
          <CrewLineCells line={line} row={row} crewing={crewing} />
        </tr>
      ))}
      {hasOpenLine && (
        <tr className="relative bg-inherit">
          {lines.length === 0 && heading}
          <OpenLineCells row={row} crewing={crewing} onSelect={onSelect} />
        </tr>
      )}
    </tbody>
  );
}
