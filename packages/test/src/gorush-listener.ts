import { getRequestListener } from "@hono/node-server";
import { Hono } from "hono";
import { bearerAuth } from "hono/bearer-auth";

import { openListener } from "@dailies/server/http/listener";

const ACCESS_TOKEN = "relay-access-token";
/** The default of Gorush's `core.max_notification`. */
const MAX_NOTIFICATION_COUNT = 100;

/** Answers `POST /api/push` on loopback as Gorush's router/server.go does in sync mode. */
export async function startGorushListener() {
  const delivered: any[] = [];
  const relay = {
    accessToken: ACCESS_TOKEN,
    isAvailable: true,
    /** The error that APNs or FCM reports for a token. */
    errorsByToken: new Map<string, string>(),
    listDelivered: (tokenPrefix: string) =>
      delivered.filter(({ tokens }) => tokens[0].startsWith(tokenPrefix)),
  };

  const app = new Hono().post("/api/push", bearerAuth({ token: ACCESS_TOKEN }), async (c) => {
    const { notifications } = await c.req.json<{ notifications: any[] }>();
    if (!relay.isAvailable) return c.body(null, 502);
    if (notifications.length > MAX_NOTIFICATION_COUNT) return c.json({ code: 400 }, 400);

    const logs = [];
    for (const notification of notifications) {
      const error = relay.errorsByToken.get(notification.tokens[0]);
      if (error) {
        logs.push({
          type: "failed-push",
          notif_id: notification.notif_id,
          token: "**********",
          error,
        });
      } else delivered.push(notification);
    }
    return c.json({ success: "ok", counts: notifications.length, logs });
  });

  const listener = await openListener("127.0.0.1", 0);
  listener.setRequestHandler(getRequestListener(app.fetch));
  return Object.assign(relay, { url: listener.url, stop: () => listener.close() });
}
