import type { Locator, Page } from "@playwright/test";

export async function pressButton(scope: Page | Locator, name: string | RegExp): Promise<void> {
  await scope.getByRole("button", { name, exact: true }).click();
}

/** Chooses from the website's listbox, or from the phone's picker, which renders as `<select>`. */
export async function chooseOption(
  scope: Page | Locator,
  label: string,
  option: string,
): Promise<void> {
  const control = scope.getByRole("combobox", { name: label, exact: true });
  if (await control.evaluate((element) => element instanceof HTMLSelectElement)) {
    await control.selectOption({ label: option });
  } else {
    await control.click();
    await control.page().getByRole("option", { name: option, exact: true }).click();
  }
}
