import { html } from "hono/html";

import { APP_SIGN_IN_PATH, SIGN_IN_LABELS } from "@dailies/rules/sessions";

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
        <link rel="icon" href="/icon.svg" type="image/svg+xml" />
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
    SIGN_IN_LABELS.title,
    html`<p>${SIGN_IN_LABELS.introduction}</p>
      <form method="post" novalidate>
        <label for="email">${SIGN_IN_LABELS.email}</label>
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
        <button class="button primary" name="intent" value="send">
          ${SIGN_IN_LABELS.sendCode}
        </button>
      </form>
      <p class="hint">${SIGN_IN_LABELS.newUserQuestion} ${SIGN_IN_LABELS.newUserAnswer}</p>`,
  );
}

export function renderCodeStep(props: StepProps & { code?: string; isResent?: boolean }): Markup {
  const { email, code, error, isResent } = props;
  return renderPage(
    SIGN_IN_LABELS.codeTitle,
    html`<p>
        ${SIGN_IN_LABELS.codeSentTo} <strong>${email}</strong>. ${SIGN_IN_LABELS.codeLifetime}
      </p>
      ${isResent ? html`<p class="notice" role="status">${SIGN_IN_LABELS.resent}</p>` : ""}
      <form method="post" novalidate>
        <input type="hidden" name="email" value="${email}" />
        <label for="code">${SIGN_IN_LABELS.code}</label>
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
        <button class="button primary" name="intent" value="verify">${SIGN_IN_LABELS.title}</button>
        <p class="hint">${SIGN_IN_LABELS.junkHint}</p>
        <div class="actions">
          <button class="button" name="intent" value="resend">${SIGN_IN_LABELS.resend}</button>
          <button class="button" name="intent" value="edit">${SIGN_IN_LABELS.changeEmail}</button>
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
