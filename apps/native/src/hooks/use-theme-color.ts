import { useCSSVariable } from "uniwind";

export type ThemeColor =
  | "background"
  | "card"
  | "raised"
  | "foreground"
  | "muted"
  | "line"
  | "input"
  | "primary"
  | "free"
  | "booked"
  | "danger";

/** Resolves a colour token for props that do not accept a class name. */
export function useThemeColor(color: ThemeColor): string {
  return String(useCSSVariable(`--color-${color}`));
}
