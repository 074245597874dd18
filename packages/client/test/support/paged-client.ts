import { onTestFinished, vi } from "vitest";

import { createClient } from "../../src/client";
import { NOW } from "./records";

const DEFAULT_PAGE_SIZE = 20;

/** Creates a client whose server answers every request with one page of `items`. */
export function createPagedClient(items: unknown[]) {
  const client = createClient({
    baseUrl: "http://dailies.test",
    onUnauthorized: vi.fn(),
    openLiveTransport: vi.fn(),
    async fetch(request) {
      const { searchParams } = new URL(request.url);
      const start = Number(searchParams.get("cursor") ?? 0);
      const end = start + Number(searchParams.get("limit") ?? DEFAULT_PAGE_SIZE);
      const nextCursor = end < items.length ? String(end) : null;
      return Response.json({ items: items.slice(start, end), nextCursor });
    },
  });
  client.clock.setTime(NOW);
  onTestFinished(client.dispose);
  return client;
}
