import { ExpoRoot } from "expo-router";
import { enableScreens } from "react-native-screens";

import { DeviceContext } from "@/device/device";

import { createBrowserDevice } from "./browser/browser-device";

// Hides inactive tabs, as on a phone. In a browser they would stay rendered below the active one.
enableScreens();

const routes = require.context("../../../apps/native/src/app");
const device = createBrowserDevice();

export function Root() {
  return (
    <DeviceContext value={device}>
      <ExpoRoot context={routes} />
    </DeviceContext>
  );
}
