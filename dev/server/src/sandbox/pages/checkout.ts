import { html } from "hono/html";
import * as z from "zod";

import { formatMoney } from "@dailies/rules/money";

import type { SandboxCheckout } from "../checkouts";
import { findTestCard, TEST_CARD_NAMES, TEST_CARDS } from "../test-cards";
import { type FormState, renderActions, renderField, renderPreset } from "./form";
import { renderLayout, renderMessagePage } from "./layout";

/** Parses the submitted form to the name of its test card. */
export const CardForm = z
  .object({
    cardNumber: z
      .string()
      .transform(findTestCard)
      .pipe(z.enum(TEST_CARD_NAMES, "Use one of the test cards below.")),
    expiry: z.string().regex(/^\s*(0[1-9]|1[0-2])[\s/]*\d{2}\s*$/, "Enter a date like 12/34."),
    securityCode: z.string().regex(/^\d{3}$/, "Enter any three digits."),
  })
  .transform((form) => form.cardNumber);

export function renderCheckoutPage({ payableLines, returnUrl }: SandboxCheckout, form: FormState) {
  if (payableLines.length === 0) {
    return renderMessagePage(
      "This payment page is closed",
      "It has already been paid, or it is no longer needed. Dailies shows where the booking stands.",
      returnUrl,
    );
  }

  const total = formatMoney(
    payableLines.reduce((sum, line) => sum + line.payeePence + line.feePence, 0),
  );
  return renderLayout(
    "Pay by card",
    html`<dl>
        ${payableLines.map(
          (line) =>
            html`<div>
              <dt>${line.description}</dt>
              <dd>${formatMoney(line.payeePence + line.feePence)}</dd>
            </div>`,
        )}
        <div class="total">
          <dt>Total</dt>
          <dd>${total}</dd>
        </div>
      </dl>
      <form method="post">
        ${renderField(form, { name: "cardNumber", label: "Card number", inputMode: "numeric" })}
        <div class="columns">
          ${renderField(form, { name: "expiry", label: "Expiry (MM/YY)", inputMode: "numeric" })}
          ${renderField(form, { name: "securityCode", label: "Security code", inputMode: "numeric" })}
        </div>
        ${renderActions(`Pay ${total}`)}
      </form>
      <h2>Test cards</h2>
      <p>Choose one to fill in the form. Never enter a real card.</p>
      <ul>
        ${Object.values(TEST_CARDS).map(({ label, number }) =>
          renderPreset(label, number, { cardNumber: number, expiry: "12/34", securityCode: "123" }),
        )}
      </ul>`,
  );
}
