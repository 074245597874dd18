import { html } from "hono/html";
import type * as z from "zod";

export interface FormState {
  values: Record<string, unknown>;
  error?: z.ZodError;
}

interface Field {
  name: string;
  label: string;
  inputMode: "numeric" | "text";
}

export function renderField({ values, error }: FormState, { name, label, inputMode }: Field) {
  const message = error?.issues.find((issue) => issue.path[0] === name)?.message;
  return html`<div class="field">
    <label for="${name}">${label}</label>
    <input
      id="${name}"
      name="${name}"
      value="${values[name]}"
      inputmode="${inputMode}"
      autocomplete="off"
      aria-invalid="${String(message !== undefined)}"
      aria-describedby="${name}-error"
    />
    <p id="${name}-error" class="error">${message}</p>
  </div>`;
}

export function renderActions(submitLabel: string) {
  return html`<button class="button primary">${submitLabel}</button>
    <button class="button" name="cancel">Cancel</button>`;
}

/** Renders a link that reloads the page with its form filled from `values`. */
export function renderPreset(label: string, detail: string, values: Record<string, string>) {
  const query = new URLSearchParams(values).toString();
  return html`<li>
    <a href="?${query}">${label} <span>${detail}</span></a>
  </li>`;
}
