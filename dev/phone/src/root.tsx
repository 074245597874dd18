import { ExpoRoot } from "expo-router";
import { useEffect, useState } from "react";
import { flushSync } from "react-dom";
import { enableScreens } from "react-native-screens";

import { DeviceContext } from "@/device/device";

import { removeOverlays } from "./browser/elements";
import { createLaunch, type Launch } from "./launch";

// Hides inactive tabs, as on a phone. In a browser they would stay rendered below the active one.
enableScreens();

const routes = require.context("../../../apps/native/src/app");

export function Root() {
  const [launch, setLaunch] = useState<Launch | null>(createLaunch);

  // Journeys restart the app through these functions, because a page load discards compiled code.
  useEffect(() => {
    Object.assign(window, {
      /** Resolves with false if a request is pending, since its callback could affect the next launch. */
      async stopApp(): Promise<boolean> {
        if (launch && !(await launch.waitForIdle())) return false;
        flushSync(() => setLaunch(null));
        removeOverlays();
        return true;
      },
      startApp(path: string): void {
        history.replaceState(null, "", path);
        flushSync(() => setLaunch(createLaunch()));
      },
    });
  }, [launch]);

  if (!launch) return null;
  return (
    <DeviceContext value={launch.device}>
      <ExpoRoot context={routes} location={launch.path} />
    </DeviceContext>
  );
}
