import { afterAll, afterEach, describe } from "vitest";

import { createLogger } from "@dailies/logger/logger";

import { startFixture } from "./fixture";
import { defineMaskingTests } from "./masking-tests";
import { defineRevocationTests } from "./revocation-tests";
import { defineTableTests } from "./table-tests";
import { defineUploadTests } from "./upload-tests";

// The suites share one file, because the fixture takes seconds to build.
const logLines: string[] = [];
const logger = createLogger("trace", { write: (line) => logLines.push(line) });
const fixture = await startFixture({ logger });
afterAll(() => fixture.server.stop());

describe("who may do what", () => defineTableTests(fixture, logLines));

describe("protection", () => {
  afterEach(() => fixture.snapshot.restore());

  describe("contact details in free text", () => defineMaskingTests(fixture));
  describe("an upload that holds a script", () => defineUploadTests(fixture));
  describe("revoked access", () => defineRevocationTests(fixture));
});
