import { readFile } from "node:fs/promises";

import { type Context as HonoContext, Hono } from "hono";

import { NotFoundError } from "@dailies/core/refusal";

import { deliverCallbacks } from "./callbacks";
import { cancelCardEntry, getCheckout, submitCard } from "./checkouts";
import type { PageResult, SandboxContext } from "./context";
import { CardForm, renderCheckoutPage } from "./pages/checkout";
import { renderMessagePage } from "./pages/layout";
import { BankForm, renderOnboardingPage } from "./pages/onboarding";
import { completeOnboarding, getOnboardingLink } from "./payout-accounts";

const STYLESHEET_URL = new URL("./pages/styles.css", import.meta.url);

/** The hosted pages. They run no script: a test value fills a form through the query string. */
export function createPageRoutes(context: SandboxContext) {
  const { db } = context;

  async function finishPage(c: HonoContext, { returnUrl, callbacks }: PageResult) {
    await deliverCallbacks(context, callbacks);
    return c.redirect(returnUrl, 303);
  }

  return new Hono()
    .use((c, next) => {
      // Replaces the host server's policy, whose form-action blocks the redirect to dailies://.
      c.header("content-security-policy", "default-src 'self'");
      c.header("cross-origin-opener-policy", "unsafe-none");
      return next();
    })
    .get("/styles.css", async (c) =>
      c.body(await readFile(STYLESHEET_URL, "utf8"), 200, { "content-type": "text/css" }),
    )
    .get("/checkout/:id", async (c) => {
      const checkout = await getCheckout(db, c.req.param("id"));
      return c.html(renderCheckoutPage(checkout, { values: c.req.query() }));
    })
    .post("/checkout/:id", async (c) => {
      const checkout = await getCheckout(db, c.req.param("id"));
      const values = await c.req.parseBody();
      if ("cancel" in values) return finishPage(c, await cancelCardEntry(db, checkout.id));

      const { data: card, error } = CardForm.safeParse(values);
      if (error) return c.html(renderCheckoutPage(checkout, { values, error }), 400);
      return finishPage(c, await submitCard(db, checkout.id, card));
    })
    .get("/onboarding/:id", async (c) => {
      await getOnboardingLink(db, c.req.param("id"));
      return c.html(renderOnboardingPage({ values: c.req.query() }));
    })
    .post("/onboarding/:id", async (c) => {
      const link = await getOnboardingLink(db, c.req.param("id"));
      const values = await c.req.parseBody();
      if ("cancel" in values) return c.redirect(link.returnUrl, 303);

      const { error } = BankForm.safeParse(values);
      if (error) return c.html(renderOnboardingPage({ values, error }), 400);
      return finishPage(c, await completeOnboarding(db, link.id));
    })
    .onError((error, c) => {
      if (error instanceof NotFoundError) {
        return c.html(
          renderMessagePage("Page not found", "Go back to Dailies and start again."),
          404,
        );
      }
      context.logger.error({ err: error }, "Sandbox page failed");
      return c.html(
        renderMessagePage("Something went wrong", "Reload the page to try again."),
        500,
      );
    });
}
