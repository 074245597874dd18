import { spawn } from "node:child_process";

const PHONE_WORKSPACE_URL = new URL("../../phone/", import.meta.url);

/** Runs Expo's development server for dev/phone until this process exits. Returns its URL. */
export function startPhonePreview(serverUrl: string, port: number): string {
  const expoProcess = spawn("expo", ["start", "--localhost", "--port", String(port)], {
    cwd: PHONE_WORKSPACE_URL,
    stdio: ["ignore", "inherit", "inherit"],
    env: {
      ...process.env,
      EXPO_NO_TELEMETRY: "1",
      EXPO_OFFLINE: "1",
      EXPO_PUBLIC_SERVER_URL: serverUrl,
      EXPO_UNSTABLE_HEADLESS: "1",
    },
  });
  process.on("exit", () => expoProcess.kill());
  return `http://localhost:${port}`;
}
