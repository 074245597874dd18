import { randomUUID } from "node:crypto";

import { createUnsubscribeUrl } from "@dailies/core/alert-prefs/unsubscribe";
import { signCallback } from "@dailies/dev-server/sandbox/callbacks";
import { SANDBOX_CALLBACK_SECRET } from "@dailies/dev-server/start-dev-server";

import { createHostedPage } from "../sessions/helpers";
import type { Fixture } from "./fixture";
import type { PLAIN_ROUTE_POLICIES } from "./table";

export interface PlainRequest {
  /** Defaults to the route's path. */
  url?: string;
  headers?: Record<string, string>;
  body?: string | URLSearchParams;
}

/** Returns the request, by row name, of each plain route that needs more than its path. */
export function buildPlainRequests({
  server,
  accounts,
  cv,
  badge,
  diary,
}: Fixture): Record<string, PlainRequest> {
  const { settings } = server.context;
  const subscription = { userId: accounts.crew.userId, kind: "jobs" } as const;
  const unsubscribeUrl = createUnsubscribeUrl(settings, subscription);
  const callback = { type: "payment.updated", data: { id: randomUUID() } };
  const pageUrl = createHostedPage(server).url;

  return {
    "GET /api/files/:id (photo)": { url: cv.photoUrl },
    "GET /api/files/:id (badge)": { url: badge.documentUrl },
    "GET /api/feeds/:token/dailies.ics": { url: diary.feedUrl },
    "GET /api/feeds/:token/dailies.ics (wrong token)": { url: "/api/feeds/abc123/dailies.ics" },
    "POST /api/callbacks/payment-provider": signCallback(SANDBOX_CALLBACK_SECRET, callback),
    "POST /api/callbacks/payment-provider (wrong signature)": signCallback(btoa("wrong"), callback),
    "GET /unsubscribe/:token": { url: unsubscribeUrl },
    "POST /unsubscribe/:token": { url: unsubscribeUrl },
    "POST /unsubscribe/:token (wrong signature)": {
      url: createUnsubscribeUrl({ ...settings, secret: "wrong" }, subscription),
    },
    "GET /sign-in/app": { url: pageUrl },
    "POST /sign-in/app": {
      url: pageUrl,
      body: new URLSearchParams({ intent: "send", email: "visitor@example.com" }),
    },
  } satisfies Partial<Record<keyof typeof PLAIN_ROUTE_POLICIES, PlainRequest>>;
}
