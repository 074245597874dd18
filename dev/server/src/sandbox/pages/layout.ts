import { html } from "hono/html";

type Markup = ReturnType<typeof html>;

export function renderLayout(title: string, content: Markup): Markup {
  return html`<!doctype html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Sandbox provider</title>
        <link rel="stylesheet" href="../styles.css" />
      </head>
      <body>
        <header><strong>Sandbox provider</strong> Test mode. No real money moves.</header>
        <main>
          <h1>${title}</h1>
          ${content}
        </main>
      </body>
    </html>`;
}

export function renderMessagePage(title: string, message: string, returnUrl?: string): Markup {
  return renderLayout(
    title,
    html`<p>${message}</p>
      ${returnUrl && html`<a class="button primary" href="${returnUrl}">Return to Dailies</a>`}`,
  );
}
