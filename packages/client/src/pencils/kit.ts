import type { CrewCard } from "@dailies/api/types.gen";
import type { KitLine } from "@dailies/rules/pricing";

import { formatKitHire } from "../crew/labels";

// A selection of kit is held as indexes into the crew member's list, whose names can repeat.

export function listSelectedKit({ kit }: CrewCard, kitIndexes: readonly number[]): KitLine[] {
  return kit
    .filter((_, index) => kitIndexes.includes(index))
    .map(({ name, dailyHirePence }) => ({ name, dailyHirePence: dailyHirePence ?? 0 }));
}

export function listKitOptions(
  { kit }: CrewCard,
  kitIndexes: readonly number[],
  onChange: (kitIndexes: number[]) => void,
) {
  return kit.map((item, index) => ({
    index,
    label: `${item.name} · ${formatKitHire(item)}`,
    isSelected: kitIndexes.includes(index),
    setSelected: (isSelected: boolean) =>
      onChange(isSelected ? [...kitIndexes, index] : kitIndexes.filter((other) => other !== index)),
  }));
}

export type KitOption = ReturnType<typeof listKitOptions>[number];
