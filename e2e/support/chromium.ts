import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

/** The headless shell comes first because it opens no browser window for each context. */
const EXECUTABLE_NAMES = [
  "chromium-headless-shell",
  "chromium",
  "chromium-browser",
  "google-chrome",
];

export function findChromiumPath(): string {
  const { CHROMIUM_PATH, PATH = "" } = process.env;
  const candidatePaths = EXECUTABLE_NAMES.flatMap((name) =>
    PATH.split(delimiter).map((directory) => join(directory, name)),
  );
  const executablePath = CHROMIUM_PATH || candidatePaths.find((path) => existsSync(path));
  if (!executablePath) throw new Error("Chromium is not on PATH. Install it or set CHROMIUM_PATH.");
  return executablePath;
}
