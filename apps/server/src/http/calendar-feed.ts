import type { Handler } from "hono";

import { type FEED_ROUTE, renderFeed } from "@dailies/core/diary/feed";

import type { AppEnv } from "./env";

export const serveCalendarFeed: Handler<AppEnv, typeof FEED_ROUTE> = async (c) => {
  const feed = await renderFeed(c.get("context"), c.req.param("token"));
  return c.body(feed, 200, { "content-type": "text/calendar; charset=utf-8" });
};
