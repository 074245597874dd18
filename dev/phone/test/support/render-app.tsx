import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { ExpoRoot, router } from "expo-router";
import { getMockContext } from "expo-router/testing-library";

import { type Device, DeviceContext } from "@/device/device";

const routes = getMockContext("../../apps/native/src/app");

/** Cold-starts the app at `path`. `renderRouter` is not used because it installs fake timers. */
export function renderApp(device: Device, path = "/"): void {
  render(
    <DeviceContext value={device}>
      <ExpoRoot context={routes} location={path} />
    </DeviceContext>,
  );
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
