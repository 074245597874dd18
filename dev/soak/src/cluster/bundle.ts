import { execFile } from "node:child_process";
import { writeFile } from "node:fs/promises";
import { basename, join } from "node:path";
import { promisify } from "node:util";

const SERVER_DIRECTORY = join(import.meta.dirname, "../../../../apps/server");

async function buildBundle(entryPath: string, outputDirectory: string): Promise<string> {
  const name = basename(entryPath, ".ts");
  const bundleDirectory = join(outputDirectory, name, "js");
  const buildArguments = ["run", "build", "--", "--input", entryPath, "--dir", bundleDirectory];
  await promisify(execFile)("npm", buildArguments, { cwd: SERVER_DIRECTORY });
  return join(bundleDirectory, `${name}.js`);
}

/** Bundles the entry points with the production build's configuration, so that restarts are fast. */
export async function buildBundles(outputDirectory: string) {
  await writeFile(join(outputDirectory, "package.json"), '{ "type": "module" }');
  const [serverPath, calendarParserPath] = await Promise.all([
    buildBundle(join(import.meta.dirname, "server-main.ts"), outputDirectory),
    buildBundle(join(SERVER_DIRECTORY, "src/parse-calendar-command.ts"), outputDirectory),
  ]);
  return { serverPath, calendarParserPath };
}
