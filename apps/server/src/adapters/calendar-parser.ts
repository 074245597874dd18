import { execFile } from "node:child_process";

import pLimit from "p-limit";

import { ImportPreview } from "@dailies/api/calendar-sources";
import { CalendarError, type CalendarParser } from "@dailies/core/ports/outside-calendars";

const MAX_PROCESS_COUNT = 3;
/** A file at the size limit takes about five seconds of CPU time. */
const DEFAULT_TIMEOUT_MS = 20_000;
const HEAP_LIMIT_ARGUMENT = "--max-old-space-size=512";

interface CalendarParserOptions {
  /** The arguments with which Node runs `parse-calendar-command`. */
  commandArguments: string[];
  timeoutMs?: number;
}

function runCommand(nodeArguments: string[], input: Uint8Array, timeout: number): Promise<string> {
  return new Promise((resolve, reject) => {
    const options = { timeout, killSignal: "SIGKILL", env: {} } as const;
    const child = execFile(process.execPath, nodeArguments, options, (error, stdout) => {
      // The timeout and the heap limit both end the process with a signal.
      if (error) reject(error.signal ? new CalendarError("too_complex") : error);
      else resolve(stdout);
    });
    // A write fails only if the process has ended, which the callback reports.
    child.stdin?.on("error", () => {}).end(input);
  });
}

/** Parses each file in a child process, so that no file can stall the server or exhaust its heap. */
export function createCalendarParser({
  commandArguments,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: CalendarParserOptions): CalendarParser {
  const limitConcurrency = pLimit(MAX_PROCESS_COUNT);
  return {
    async parseCalendar(content, { from, to }) {
      const nodeArguments = [HEAP_LIMIT_ARGUMENT, ...commandArguments, from, to];
      const output = await limitConcurrency(() => runCommand(nodeArguments, content, timeoutMs));
      const preview = ImportPreview.nullable().parse(JSON.parse(output));
      if (preview === null) throw new CalendarError("invalid");
      return preview;
    },
  };
}
