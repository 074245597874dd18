import { spawn } from "node:child_process";
import { once } from "node:events";

import { startTestServer } from "@dailies/test/server";

import { seedTestData } from "./seed-test-data.mjs";

// The server runs in this process because it cannot load in Jest's React Native environment.
const server = await startTestServer();
try {
  const jestProcess = spawn("jest", process.argv.slice(2), {
    stdio: "inherit",
    env: {
      ...process.env,
      PHONE_TEST_DATA: JSON.stringify(await seedTestData(server)),
      // Keeps Node's fetch. Expo's replacement requires its native module.
      EXPO_PUBLIC_USE_RN_FETCH: "1",
    },
  });
  const [exitCode] = await once(jestProcess, "exit");
  process.exitCode = exitCode ?? 1;
} finally {
  await server.stop();
}
