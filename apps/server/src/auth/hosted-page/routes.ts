import { Hono, type MiddlewareHandler } from "hono";
import { validator } from "hono/validator";
import * as z from "zod";

import { BrowserSignInInput, SignInCodeInput } from "@dailies/api/sessions";
import { Refusal } from "@dailies/core/refusal";

import { refuseCrossOriginWrites } from "../../guards/cross-origin";
import type { Guards } from "../../guards/guards";
import type { AppEnv } from "../../http/env";
import { toErrorResponse } from "../../http/errors";
import { limitCodeAttempts, limitCodeRequests } from "../limits";
import { assertCodeValid, requestSignInCode } from "../sign-in";
import { createAssetRoutes } from "./assets";
import { renderCodeStep, renderEmailStep, renderInvalidLink } from "./views";

const PageQuery = z.object({ challenge: z.base64url().length(43), redirect_uri: z.string() });

const PageForm = z.object({
  intent: z.enum(["send", "resend", "verify", "edit"]).catch("edit"),
  email: z.string().catch(""),
  code: z.string().catch(""),
});

// There is no form-action directive, because browsers would apply it to the redirect to the app.
const PAGE_POLICY =
  "default-src 'self'; script-src 'none'; base-uri 'none'; frame-ancestors 'none'";

const setPageHeaders: MiddlewareHandler = (c, next) => {
  c.header("content-security-policy", PAGE_POLICY);
  c.header("cache-control", "private");
  return next();
};

function parseForm<Input>(schema: z.ZodType<Input>, form: unknown): Input {
  const result = schema.safeParse(form);
  if (result.success) return result.data;
  const messages = result.error.issues.map((issue) => issue.message);
  throw new Refusal(400, "invalid_input", messages.join(" "));
}

/** The app's sign-in page. It verifies a code without consuming it and redirects it to the app. */
export function createHostedPageRoutes({ isRedirectAllowed }: Guards): Hono<AppEnv> {
  const validateQuery = validator("query", (query, c) => {
    const { data } = PageQuery.safeParse(query);
    return data && isRedirectAllowed(data.redirect_uri) ? data : c.html(renderInvalidLink(), 400);
  });

  const routes = new Hono<AppEnv>();
  routes.route("/assets", createAssetRoutes());
  routes.use("/", setPageHeaders, refuseCrossOriginWrites);

  routes.get("/", validateQuery, (c) => c.html(renderEmailStep({ email: "" })));

  routes.post("/", validateQuery, async (c) => {
    const context = c.get("context");
    const { challenge, redirect_uri: redirectUri } = c.req.valid("query");
    const form = PageForm.parse(await c.req.parseBody());
    if (form.intent === "edit") return c.html(renderEmailStep(form));

    try {
      if (form.intent === "verify") {
        const { code } = parseForm(BrowserSignInInput, form);
        await limitCodeAttempts(context);
        await assertCodeValid(context, { challenge }, code);
        const returnUrl = new URL(redirectUri);
        returnUrl.searchParams.set("code", code);
        return c.redirect(returnUrl, 303);
      }
      const { email } = parseForm(SignInCodeInput, form);
      await limitCodeRequests(context, email);
      await requestSignInCode(context, { email, challenge });
      return c.html(renderCodeStep({ email, isResent: form.intent === "resend" }));
    } catch (error) {
      const { status, body } = toErrorResponse(error, context.logger);
      const renderStep = form.intent === "send" ? renderEmailStep : renderCodeStep;
      return c.html(renderStep({ ...form, error: body.message }), status);
    }
  });

  return routes;
}
