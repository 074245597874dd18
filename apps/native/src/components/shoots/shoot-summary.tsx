import { View } from "react-native";
import { twJoin } from "tailwind-merge";

import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import type { CellState, Grid } from "@dailies/client/shoots/grid";
import { summariseProgress } from "@dailies/client/shoots/grid-labels";
import { SHOOT_LABELS } from "@dailies/client/shoots/labels";
import { useNow } from "@dailies/client/time/hooks";
import { formatExpiry } from "@dailies/rules/date-format";
import { formatMoney } from "@dailies/rules/money";

const SEGMENT_CLASSES: Record<CellState, string> = {
  booked: "bg-booked",
  held: "bg-primary",
  offered: "bg-input",
  chosen: "bg-free",
  open: "bg-raised",
};

function Cost({ label, pence }: { label: string; pence: number }) {
  return (
    <View accessible className="min-w-32 grow">
      <Text variant="eyebrow">{label}</Text>
      <Text variant="heading">{formatMoney(pence)}</Text>
    </View>
  );
}

export function ShootSummary({ grid }: { grid: Grid }) {
  const now = useNow();
  const { headline, segments } = summariseProgress(grid);
  const lines = [segments.map((segment) => segment.label).join(" · ")];
  if (grid.nextToExpire) {
    lines.push(`Next expiry ${formatExpiry(new Date(grid.nextToExpire.expiresAt), now)}`);
  }
  return (
    <Card className="gap-2">
      <Text variant="heading">{headline}</Text>
      <View aria-hidden className="h-2 flex-row gap-0.5">
        {segments.map(({ state, count }) => (
          <View
            key={state}
            style={{ flexGrow: count }}
            className={twJoin("rounded-full", SEGMENT_CLASSES[state])}
          />
        ))}
      </View>
      <Text variant="caption">{lines.join("\n")}</Text>
      <View className="border-line mt-1 flex-row flex-wrap gap-3 border-t pt-3">
        <Cost label={SHOOT_LABELS.committed} pence={grid.committedPence} />
        <Cost label={SHOOT_LABELS.pencilled} pence={grid.pencilledPence} />
      </View>
    </Card>
  );
}
