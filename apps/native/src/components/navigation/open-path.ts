import { router } from "expo-router";

const TAB_PATH_PATTERN = /^\/(?:home|calendar|crew|bookings|inbox|account)(?:\?|$)/;

/** Opens `path`. A tab's path pops back to the tabs, where `navigate` would push a second set. */
export function openPath(path: string): void {
  if (TAB_PATH_PATTERN.test(path) && router.canDismiss()) router.dismissTo(path);
  else router.navigate(path);
}
