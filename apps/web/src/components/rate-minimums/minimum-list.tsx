import { IconSearch } from "@tabler/icons-react";
import { useState } from "react";

import { CardList } from "@/components/ui/card";
import { DetailSection } from "@/components/ui/detail-layout";
import { EmptyState } from "@/components/ui/empty-state";
import { Input } from "@/components/ui/input";
import type { RateMinimum } from "@dailies/api/types.gen";
import { getMinimumKey, groupByDepartment } from "@dailies/client/rate-minimums/schedule";
import { searchRoles } from "@dailies/rules/roles";

import { MinimumRow } from "./minimum-row";

export function MinimumList({ schedule }: { schedule: RateMinimum[] }) {
  const [query, setQuery] = useState("");
  const gradeIds = new Set<string>(searchRoles(query).map(({ grade }) => grade.id));
  const groups = groupByDepartment(schedule.filter(({ grade }) => gradeIds.has(grade)));
  return (
    <div className="flex flex-col gap-6">
      <Input
        type="search"
        aria-label="Search roles"
        placeholder="Role or department"
        adornment={<IconSearch />}
        value={query}
        onValueChange={(value) => setQuery(value)}
      />
      {groups.length === 0 && (
        <EmptyState
          icon={IconSearch}
          title="No minimums match"
          description="Try another name for the role, or add a minimum for it."
        />
      )}
      {groups.map(({ name, minimums }) => (
        <DetailSection key={name} title={name}>
          <CardList>
            {minimums.map((minimum) => (
              <MinimumRow key={getMinimumKey(minimum)} minimum={minimum} />
            ))}
          </CardList>
        </DetailSection>
      ))}
    </div>
  );
}
