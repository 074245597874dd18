import { expect, test } from "vitest";

import { listVisibleEvents } from "../src/history/events";
import { NOW } from "./support/records";

const EVENTS = ["payment.open", "payment.startCapture", "payment.finishCapture"].map(
  (type, id) => ({ id, type, label: type, actorName: null, createdAt: NOW.toISOString() }),
);

test("a party sees the result of a payment without its steps", () => {
  expect(listVisibleEvents(EVENTS, { isStaff: false })).toMatchObject([
    { type: "payment.finishCapture" },
  ]);
});

test("staff see every step of a payment", () => {
  expect(listVisibleEvents(EVENTS, { isStaff: true })).toEqual(EVENTS);
});
