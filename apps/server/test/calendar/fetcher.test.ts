import type { RequestListener } from "node:http";
import { gzipSync } from "node:zlib";

import { expect, test } from "vitest";

import { createCalendarFetcher } from "../../src/adapters/calendar-fetcher";
import { startListener } from "./helpers";

const LOOPBACK_OPTIONS = { allowIPAddressList: ["127.0.0.1"], maxBytes: 1000 };
const OVERSIZED_BODY = "x".repeat(5000);

test("the default guard sends no request to a loopback address", async () => {
  const listener = await startListener((_, response) => response.end());

  await expect(createCalendarFetcher().fetchCalendar(listener.url)).rejects.toMatchObject({
    failure: "unreachable",
  });
  expect(listener.getRequestCount()).toBe(0);
});

test("a calendar is fetched through a redirect", async () => {
  const target = await startListener((_, response) => response.end("calendar"));
  const { url } = await startListener((_, response) =>
    response.writeHead(302, { location: target.url }).end(),
  );

  const body = await createCalendarFetcher(LOOPBACK_OPTIONS).fetchCalendar(url);

  expect(Buffer.from(body).toString()).toBe("calendar");
});

test.each<[string, string, RequestListener]>([
  [
    "a redirect loop",
    "unreachable",
    (_, response) => response.writeHead(302, { location: "/" }).end(),
  ],
  ["status 404", "denied", (_, response) => response.writeHead(404).end()],
  ["an oversized body", "too_large", (_, response) => response.end(OVERSIZED_BODY)],
  [
    "a body that inflates past the limit",
    "too_large",
    (_, response) =>
      response.writeHead(200, { "content-encoding": "gzip" }).end(gzipSync(OVERSIZED_BODY)),
  ],
])("fetching a calendar with %s fails as %s", async (_, failure, handleRequest) => {
  const { url } = await startListener(handleRequest);

  await expect(createCalendarFetcher(LOOPBACK_OPTIONS).fetchCalendar(url)).rejects.toMatchObject({
    failure,
  });
});

test("a body that never ends times out", async () => {
  const { url } = await startListener((_, response) => response.write("BEGIN:VCALENDAR"));
  const fetcher = createCalendarFetcher({ ...LOOPBACK_OPTIONS, timeoutMs: 100 });

  await expect(fetcher.fetchCalendar(url)).rejects.toMatchObject({ failure: "timeout" });
});
