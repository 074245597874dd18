import { cp } from "node:fs/promises";
import { join } from "node:path";

import { defineConfig } from "rolldown";

const OUTPUT_DIRECTORY = "dist/js";

export default defineConfig({
  input: ["src/main.ts", "src/parse-calendar-command.ts", "src/staff-command.ts"],
  platform: "node",
  // These load native code or data files from their own directories.
  external: ["sharp", "pdfkit"],
  output: {
    dir: OUTPUT_DIRECTORY,
    cleanDir: true,
    keepNames: true,
    // V8 keeps the source in memory, at two bytes a character if any character needs two.
    charset: "ascii",
    comments: { legal: true, annotation: false, jsdoc: false },
  },
  plugins: [
    {
      name: "copy-migrations",
      // The destination is MIGRATIONS_DIRECTORY of @dailies/db/migrate, resolved from the bundle.
      writeBundle: ({ dir = OUTPUT_DIRECTORY }) =>
        cp("../../packages/db/drizzle", join(dir, "../drizzle"), { recursive: true }),
    },
  ],
});
