import { describe } from "@jest/globals";

// The suites share one file, because Jest takes seconds to load React Native and the app for each.
describe("screens", () => void require("./screen-tests"));
describe("shell", () => void require("./shell-tests"));
describe("calendar sync", () => void require("./calendar-sync-tests"));
describe("date picker", () => void require("./date-picker-tests"));
describe("device calendar import", () => void require("./device-import-tests"));
describe("Move dates", () => void require("./move-dates-tests"));
describe("payment sheet", () => void require("./payment-sheet-tests"));
describe("push", () => void require("./push-tests"));
describe("threads", () => void require("./thread-tests"));
