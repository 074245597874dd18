import { ExpoRoot } from "expo-router";

import { createNativeDevice } from "@/device/adapters/native-device";
import { DeviceContext } from "@/device/device";

const routes = require.context("./app");
const device = createNativeDevice();

export function Root() {
  return (
    <DeviceContext value={device}>
      <ExpoRoot context={routes} />
    </DeviceContext>
  );
}
