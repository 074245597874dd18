import { afterAll, afterEach, describe } from "vitest";

import { createLogger } from "@dailies/logger/logger";

import { startFixture } from "../access/fixture";
import { defineGeneratedTests } from "./generated-tests";
import { defineRateLimitTests } from "./rate-limit-tests";
import { defineSizeLimitTests } from "./size-limit-tests";

// The suites share one file, because the fixture takes seconds to build.
const errorLogLines: string[] = [];
const logger = createLogger("error", { write: (line) => errorLogLines.push(line) });
const fixture = await startFixture({ logger });
afterEach(() => fixture.snapshot.restore());
afterAll(() => fixture.server.stop());

describe("generated input", () => defineGeneratedTests(fixture, errorLogLines));
describe("size limits", () => defineSizeLimitTests(fixture));
describe("a rate limit that another server has counted", () => defineRateLimitTests(fixture));
