import { getRequestListener } from "@hono/node-server";
import { Hono } from "hono";
import { collectDefaultMetrics, Gauge, Histogram, Registry } from "prom-client";

import type { Listener } from "./http/listener";

export type Metrics = ReturnType<typeof createMetrics>;

export function createMetrics(countOpenSockets: () => number) {
  const registry = new Registry();
  return {
    registry,
    requestDuration: new Histogram({
      name: "dailies_http_request_duration_seconds",
      help: "Duration of HTTP requests",
      labelNames: ["method", "route", "status"],
      registers: [registry],
    }),
    taskDuration: new Histogram({
      name: "dailies_task_duration_seconds",
      help: "Duration of background task attempts",
      labelNames: ["task", "status"],
      registers: [registry],
    }),
    openSockets: new Gauge({
      name: "dailies_open_sockets",
      help: "Authenticated Socket.IO connections",
      registers: [registry],
      collect() {
        this.set(countOpenSockets());
      },
    }),
  };
}

/** Serves /metrics, with the process's own metrics added, on a listener that is not public. */
export function serveMetrics(listener: Listener, { registry }: Metrics): void {
  collectDefaultMetrics({ register: registry });
  const app = new Hono().get("/metrics", async (c) =>
    c.body(await registry.metrics(), 200, { "content-type": registry.contentType }),
  );
  listener.setRequestHandler(getRequestListener(app.fetch));
}
