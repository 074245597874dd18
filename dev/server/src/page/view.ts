import { html } from "hono/html";

import type { Mail } from "@dailies/core/ports/mailer";
import { formatLongDay } from "@dailies/rules/date-format";
import { toLondonDate, toLondonTime } from "@dailies/rules/london-time";
import { getGradeName } from "@dailies/rules/roles";
import { APP_SIGN_IN_PATH } from "@dailies/rules/sessions";

import type { ListedAccount } from "./accounts";

const CLOCK_STEPS = [
  { label: "+1 hour", hours: 1 },
  { label: "+1 day", hours: 24 },
  { label: "+1 week", hours: 168 },
];

interface DevPageProps {
  accounts: ListedAccount[];
  signedInUserId: string | undefined;
  /** Newest first. */
  mail: Mail[];
  now: Date;
}

function describeRole({ role, grade, isStaff }: ListedAccount): string {
  if (isStaff) return "Staff";
  if (role === "production") return "Production";
  if (role === "crew") return grade ? getGradeName(grade) : "Crew";
  return "No role yet";
}

function renderAccount(account: ListedAccount, isSignedIn: boolean) {
  const name = account.displayName ?? account.companyName;
  return html`<li>
    <div>
      <strong>${name ?? account.email}</strong>
      ${isSignedIn ? html`<span class="tag">Signed in</span>` : ""}
      <p>${describeRole(account)}${name && ` · ${account.email}`}</p>
    </div>
    <button
      class="button"
      name="email"
      value="${account.email}"
      aria-label="Sign in as ${name ?? account.email}"
    >
      Sign in
    </button>
  </li>`;
}

function renderLogins({ accounts, signedInUserId }: DevPageProps) {
  const rows = accounts.map((account) => renderAccount(account, account.id === signedInUserId));
  return html`<section>
    <h2 class="eyebrow">Test logins</h2>
    <form method="post" action="/dev/forms/sign-in">
      <label for="email">E-mail address</label>
      <div class="row">
        <input id="email" name="email" type="email" placeholder="anyone@example.com" required />
        <button class="button primary">Sign in</button>
      </div>
      <label class="checkbox"
        ><input name="staff" type="checkbox" /> Give this account staff access</label
      >
    </form>
    ${
      rows.length > 0
        ? html`<form method="post" action="/dev/forms/sign-in">
            <ul>
              ${rows}
            </ul>
          </form>`
        : html`<p class="empty">
            No accounts yet. Enter any address to create one, or run <code>npm run demo</code> for
            crew, jobs and bookings.
          </p>`
    }
  </section>`;
}

function renderClock(now: Date) {
  const date = toLondonDate(now);
  const time = toLondonTime(now);
  return html`<section>
    <h2 class="eyebrow">Clock</h2>
    <time datetime="${now.toISOString()}">${formatLongDay(date)}, ${time}</time>
    <p>Moving it runs whatever falls due: expiries, reminders and payment checks.</p>
    <form class="steps" method="post" action="/dev/forms/advance-clock">
      ${CLOCK_STEPS.map(({ label, hours }) => html`<button class="button" name="hours" value="${hours}">${label}</button>`)}
      <button class="button" formaction="/dev/forms/reset-clock">Real time</button>
    </form>
    <form method="post" action="/dev/forms/set-clock">
      <label for="london-time">Date and time in London</label>
      <div class="row">
        <input
          id="london-time"
          name="londonTime"
          type="datetime-local"
          value="${date}T${time}"
          required
        />
        <button class="button">Set</button>
      </div>
    </form>
  </section>`;
}

function renderMailbox(mail: Mail[]) {
  const entries = mail.map(
    ({ to, subject, text }, index) =>
      html`<details ${index === 0 ? "open" : ""}>
        <summary><strong>${subject}</strong> <span>To ${to}</span></summary>
        <pre>${text}</pre>
      </details>`,
  );
  return html`<section>
    <h2 class="eyebrow">Mailbox <a href="/dev">Refresh</a></h2>
    ${entries.length > 0 ? entries : html`<p class="empty">No mail yet. Sign-in codes and notifications arrive here and in the terminal.</p>`}
  </section>`;
}

export function renderDevPage(props: DevPageProps) {
  return html`<!doctype html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8" />
        <title>Development controls · Dailies</title>
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <link rel="stylesheet" href="${APP_SIGN_IN_PATH}/assets/styles.css" />
        <link rel="stylesheet" href="/dev/styles.css" />
      </head>
      <body>
        <main>
          <header>
            <div>
              <p class="eyebrow">Dailies</p>
              <h1>Development controls</h1>
              <p>
                Be anyone, read their mail and move time. The production server has no such page.
              </p>
            </div>
            <a class="button" href="/">Open the website</a>
          </header>
          <div class="columns">
            ${renderLogins(props)}
            <div class="stack">${renderClock(props.now)} ${renderMailbox(props.mail)}</div>
          </div>
        </main>
      </body>
    </html>`;
}
