import { html } from "hono/html";

import { APP_SIGN_IN_PATH, SIGN_IN_CODE } from "@dailies/rules/sessions";

type Markup = ReturnType<typeof html>;

// The forms have no `action`, so they post to the page's own URL and keep its query string.

interface StepProps {
  email: string;
  error?: string;
}

export function renderPage(title: string, content: Markup): Markup {
  return html`<!doctype html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="dark" />
        <meta name="robots" content="noindex" />
        <title>${title} · Dailies</title>
        <link rel="stylesheet" href="${APP_SIGN_IN_PATH}/assets/styles.css" />
      </head>
      <body>
        <main>
          <p class="eyebrow">Dailies</p>
          <h1>${title}</h1>
          ${content}
        </main>
      </body>
    </html>`;
}

function renderErrorAttributes(error?: string) {
  return error && html`aria-invalid="true" aria-describedby="error"`;
}

function renderError(error?: string) {
  return error && html`<p id="error" class="error" role="alert">${error}</p>`;
}

export function renderEmailStep({ email, error }: StepProps): Markup {
  return renderPage(
    "Sign in",
    html`<p>We will e-mail you a six-digit code. There is no password to remember.</p>
      <form method="post" novalidate>
        <label for="email">E-mail address</label>
        <input
          id="email"
          name="email"
          type="email"
          value="${email}"
          autocomplete="email"
          autocapitalize="none"
          spellcheck="false"
          enterkeyhint="send"
          required
          autofocus
          ${renderErrorAttributes(error)}
        />
        ${renderError(error)}
        <button class="button primary" name="intent" value="send">Send code</button>
      </form>
      <p class="hint">New to Dailies? The same code creates your account.</p>`,
  );
}

export function renderCodeStep(props: StepProps & { code?: string; isResent?: boolean }): Markup {
  const { email, code, error, isResent } = props;
  return renderPage(
    "Check your e-mail",
    html`<p>
        We sent a code to <strong>${email}</strong>. It works for ${SIGN_IN_CODE.lifetimeMinutes}
        minutes.
      </p>
      ${isResent ? html`<p class="notice" role="status">New code sent. Use the latest one.</p>` : ""}
      <form method="post" novalidate>
        <input type="hidden" name="email" value="${email}" />
        <label for="code">Six-digit code</label>
        <input
          id="code"
          name="code"
          value="${code}"
          inputmode="numeric"
          autocomplete="one-time-code"
          enterkeyhint="go"
          required
          autofocus
          ${renderErrorAttributes(error)}
        />
        ${renderError(error)}
        <button class="button primary" name="intent" value="verify">Sign in</button>
        <p class="hint">Nothing yet? Look in your junk folder.</p>
        <div class="actions">
          <button class="button" name="intent" value="resend">Send a new code</button>
          <button class="button" name="intent" value="edit">Use another address</button>
        </div>
      </form>`,
  );
}

export function renderInvalidLink(): Markup {
  return renderPage(
    "This link is not valid",
    html`<p>Close this page, then sign in again from the Dailies app.</p>`,
  );
}
