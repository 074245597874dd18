export type HapticEffect = "press" | "selection";

export interface Haptics {
  play(effect: HapticEffect): void;
}
