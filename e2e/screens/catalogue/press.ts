import type { Page } from "@playwright/test";

type Role = Parameters<Page["getByRole"]>[0];

/** Returns an `openDialog` that presses the last control called `name`. */
export function pressControl(name: string | RegExp, role: Role = "button") {
  return (page: Page) => page.getByRole(role, { name, exact: true }).last().click();
}
