import { impactAsync, ImpactFeedbackStyle, selectionAsync } from "expo-haptics";

import type { HapticEffect, Haptics } from "../haptics";

const EFFECTS: Record<HapticEffect, () => Promise<void>> = {
  press: () => impactAsync(ImpactFeedbackStyle.Light),
  selection: selectionAsync,
};

export const haptics: Haptics = {
  play: (effect) => void EFFECTS[effect](),
};
