import { Hono } from "hono";
import { html } from "hono/html";

import { parseUnsubscribeToken, unsubscribeFromMail } from "@dailies/core/alert-prefs/unsubscribe";
import { ALERT_KIND_TOPICS } from "@dailies/rules/alert-prefs";

import { renderPage } from "../auth/hosted-page/views";
import type { AppEnv } from "./env";

const SETTINGS_BUTTON = html`<form action="/settings">
  <button class="button">Choose alerts in Settings</button>
</form>`;

function renderQuestion(topic: string) {
  return renderPage(
    "Stop these e-mails?",
    html`<p>
        We will stop e-mailing you about <strong>${topic}</strong>. Your other alerts stay as they
        are.
      </p>
      <form method="post"><button class="button primary">Unsubscribe</button></form>`,
  );
}

function renderResult(title: string, message: string) {
  return renderPage(
    title,
    html`<p>${message}</p>
      ${SETTINGS_BUTTON}`,
  );
}

/**
 * One-click unsubscribe (RFC 8058). Only POST changes anything, because mail scanners GET every
 * link. The token is the only credential, and the request body is never read.
 */
export function createUnsubscribeRoutes(): Hono<AppEnv> {
  return new Hono<AppEnv>().on(["GET", "POST"], "/:token", async (c) => {
    const context = c.get("context");
    c.header("cache-control", "no-store");
    const subscription = parseUnsubscribeToken(context.settings, c.req.param("token"));
    if (!subscription) {
      const message = "Part of it may be missing. You can also turn e-mails off in Settings.";
      return c.html(renderResult("This link is not valid", message), 404);
    }

    const topic = ALERT_KIND_TOPICS[subscription.kind];
    if (c.req.method !== "POST") return c.html(renderQuestion(topic));
    await unsubscribeFromMail(context, subscription);
    return c.html(
      renderResult("You are unsubscribed", `We will no longer e-mail you about ${topic}.`),
    );
  });
}
