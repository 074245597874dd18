import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";

const APP_URL = new URL("../../../apps/native/", import.meta.url);
const OUTPUT_URL = new URL("dist/", APP_URL);
const HERMES_MAGIC_NUMBER = "c61fbc03c103191f";

function readOutputFile(path: string): Buffer {
  return readFileSync(new URL(path, OUTPUT_URL));
}

function checkBundle(platform: string, bundlePath: string): void {
  const bytecode = readOutputFile(bundlePath);
  assert.equal(
    bytecode.toString("hex", 0, 8),
    HERMES_MAGIC_NUMBER,
    `${bundlePath} is not Hermes bytecode.`,
  );

  // The first assertion proves that source paths are relative to the repository root.
  const sources: string[] = JSON.parse(readOutputFile(`${bundlePath}.map`).toString()).sources;
  assert.ok(sources.includes("/apps/native/index.tsx"), `${bundlePath} lacks the entry point.`);
  const devSources = sources.filter((path) => /^\/(dev|e2e|packages\/test)\//.test(path));
  assert.deepEqual(devSources, [], `${bundlePath} contains development code: ${devSources}`);

  const megabytes = (bytecode.length / 1e6).toFixed(2);
  console.log(
    `${platform}: ${megabytes} MB of Hermes bytecode, ${sources.length} modules, none from dev/`,
  );
}

execFileSync("expo", ["export", "--source-maps"], {
  cwd: APP_URL,
  stdio: "inherit",
  env: {
    ...process.env,
    EXPO_OFFLINE: "1",
    EXPO_NO_TELEMETRY: "1",
    SERVER_URL: "https://dailies.example",
  },
});

const { fileMetadata } = JSON.parse(readOutputFile("metadata.json").toString());
for (const platform of ["ios", "android"]) checkBundle(platform, fileMetadata[platform].bundle);
