import { html } from "hono/html";
import * as z from "zod";

import { type FormState, renderActions, renderField, renderPreset } from "./form";
import { renderLayout } from "./layout";

const TEST_ACCOUNT = { holderName: "Test Payee", sortCode: "10-88-00", accountNumber: "00012345" };

export const BankForm = z.object({
  holderName: z.string().trim().min(1, "Enter the name on the account."),
  sortCode: z.string().regex(/^(\d{2}[\s-]?){3}$/, "Enter six digits."),
  accountNumber: z.string().regex(/^\d{8}$/, "Enter eight digits."),
});

export function renderOnboardingPage(form: FormState) {
  const { sortCode, accountNumber } = TEST_ACCOUNT;
  return renderLayout(
    "Set up payouts",
    html`<p>Tell us where to send your pay for Dailies bookings.</p>
      <form method="post">
        ${renderField(form, { name: "holderName", label: "Account holder", inputMode: "text" })}
        <div class="columns">
          ${renderField(form, { name: "sortCode", label: "Sort code", inputMode: "numeric" })}
          ${renderField(form, { name: "accountNumber", label: "Account number", inputMode: "numeric" })}
        </div>
        ${renderActions("Enable payouts")}
      </form>
      <h2>Test details</h2>
      <p>Choose these to fill in the form. Bank details are not stored.</p>
      <ul>
        ${renderPreset("Test bank account", `${sortCode} ${accountNumber}`, TEST_ACCOUNT)}
      </ul>`,
  );
}
