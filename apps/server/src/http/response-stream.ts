import { ReadableStream } from "node:stream/web";

import type { Logger } from "@dailies/logger/logger";

async function* logFailure(chunks: AsyncIterable<Uint8Array>, logger: Logger) {
  try {
    yield* chunks;
  } catch (error) {
    logger.error({ err: error }, "Response stream failed");
    // oxlint-disable-next-line preserve-caught-error -- Hono prints this error without redaction.
    throw new Error("Response stream failed");
  }
}

/**
 * Reads `chunks` only as fast as the client does, and stops if it disconnects. A failure closes the
 * connection, so that a truncated body cannot pass for a complete one.
 */
export function createResponseStream(chunks: AsyncIterable<Uint8Array>, logger: Logger) {
  return ReadableStream.from(logFailure(chunks, logger));
}
