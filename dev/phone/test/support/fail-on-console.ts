import { format } from "node:util";

import { afterEach, expect, jest } from "@jest/globals";

// A test that expects a message asserts on `jest.mocked(console.error)` and then clears it.
const spies = [jest.spyOn(console, "error"), jest.spyOn(console, "warn")];

afterEach(() => {
  const unexpectedMessages = spies.flatMap((spy) => spy.mock.calls).map((call) => format(...call));
  for (const spy of spies) spy.mockClear();
  expect(unexpectedMessages).toEqual([]);
});
