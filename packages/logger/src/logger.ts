import { type DestinationStream, type Logger as PinoLogger, pino } from "pino";

import { redactText, SENSITIVE_PATHS, serialiseError } from "./redaction";

export type Logger = PinoLogger;

/** Writes JSON lines to `destination`, which defaults to standard output. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino(
    {
      level,
      timestamp: pino.stdTimeFunctions.isoTime,
      redact: SENSITIVE_PATHS,
      serializers: {
        err: serialiseError,
        error: serialiseError,
        msg: (message: unknown) => redactText(String(message)),
      },
    },
    destination,
  );
}
