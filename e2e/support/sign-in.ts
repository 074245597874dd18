import { expect, type Page } from "@playwright/test";

import type { TestServer } from "@dailies/test/server";

import { pressButton } from "./controls";

// The website's sign-in page and the phone's hosted page use the same labels.

export async function requestSignInCode(page: Page, email: string): Promise<void> {
  await page.getByLabel("E-mail address").fill(email);
  await pressButton(page, "Send code");
  await expect(page.getByLabel("Six-digit code")).toBeVisible();
}

export async function readSignInCode(server: TestServer, email: string): Promise<string> {
  const latestMail = (await server.readMail(email)).at(-1)!;
  return /\d{6}/.exec(latestMail.subject)![0];
}

export async function submitSignInCode(page: Page, code: string): Promise<void> {
  await page.getByLabel("Six-digit code").fill(code);
  await pressButton(page, "Sign in");
}

export async function signInByMail(page: Page, server: TestServer, email: string): Promise<void> {
  await requestSignInCode(page, email);
  await submitSignInCode(page, await readSignInCode(server, email));
}
