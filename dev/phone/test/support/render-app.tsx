import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { ExpoRoot, router } from "expo-router";
import { getMockContext } from "expo-router/testing-library";

import AppLayout from "@/app/(app)/_layout";
import RootLayout from "@/app/_layout";
import { type Device, DeviceContext } from "@/device/device";

const APP_DIRECTORY = "../../apps/native/src/app";

const appRoutes = getMockContext(APP_DIRECTORY);
// An override keeps a layout's component and drops its `unstable_settings`.
const routesWithoutAnchor = getMockContext({
  appDir: APP_DIRECTORY,
  overrides: { _layout: RootLayout, "(app)/_layout": AppLayout },
});

/** `renderRouter` is not used because it installs fake timers. */
function renderRoutes(routes: typeof appRoutes, device: Device, path: string): void {
  render(
    <DeviceContext value={device}>
      <ExpoRoot context={routes} location={path} />
    </DeviceContext>,
  );
}

/** Cold-starts the app at `path`. */
export function renderApp(device: Device, path = "/"): void {
  renderRoutes(appRoutes, device, path);
}

/** Like `renderApp`, but does not render Home below the screen at `path`. */
export function renderScreen(device: Device, path: string): void {
  renderRoutes(routesWithoutAnchor, device, path);
}

/** Simulates the system killing the app and starting it again at `path`. */
export function restartApp(device: Device, path: string): void {
  screen.unmount();
  renderApp(device, path);
}

export function openLink(path: string): void {
  act(() => router.navigate(path));
}

export async function pressButton(name: string): Promise<void> {
  fireEvent.press(await screen.findByRole("button", { name, disabled: false }));
}
