import { pressButton } from "../../support/controls";
import { requestSignInCode } from "../../support/sign-in";
import { pressControl } from "./press";
import type { Screen } from "./screen";

export const ACCOUNT_SCREENS: Screen[] = [
  { name: "welcome", path: "/", isStatic: true },
  { name: "sign-in", path: "/sign-in", surface: "website", isStatic: true },
  {
    name: "sign-in-code",
    path: "/sign-in",
    surface: "website",
    openDialog: (page) => requestSignInCode(page, "sam@example.com"),
  },
  {
    name: "hosted-sign-in",
    path: "/",
    surface: "phone",
    async openDialog(page) {
      await pressButton(page, "Sign in or join");
      await page.getByLabel("E-mail address").waitFor();
    },
  },
  {
    name: "hosted-sign-in-code",
    path: "/",
    surface: "phone",
    async openDialog(page) {
      await pressButton(page, "Sign in or join");
      await requestSignInCode(page, "sam@example.com");
    },
  },
  { name: "privacy", path: "/privacy" },
  { name: "terms", path: "/terms" },
  { name: "data-credits", path: "/data-credits", isStatic: true },
  { name: "not-found", user: "crew", path: "/no-such-screen", isStatic: true },
  { name: "role", user: "withoutRole", path: "/role", isStatic: true },
  { name: "invitation", user: "invitee", path: "/role", isStatic: true },
  { name: "profile-setup", user: "crewWithoutProfile", path: "/profile/edit", isStatic: true },
  { name: "company-setup", user: "productionWithoutCompany", path: "/company", isStatic: true },
  { name: "crew-account", user: "crew", path: "/account", surface: "phone", isStatic: true },
  {
    name: "production-account",
    user: "production",
    path: "/account",
    surface: "phone",
    isStatic: true,
  },
  { name: "crew-settings", user: "crew", path: "/settings" },
  { name: "production-settings", user: "production", path: "/settings" },
  { name: "change-email", user: "crew", path: "/change-email", isStatic: true },
  { name: "delete-account", user: "crew", path: "/delete-account" },
  { name: "notifications", user: "crew", path: "/notifications" },
  {
    name: "notifications-popover",
    user: "crew",
    path: "/badges",
    surface: "website",
    openDialog: pressControl(/^Notifications/),
  },
  {
    name: "account-menu",
    user: "production",
    path: "/company",
    surface: "website",
    openDialog: pressControl("Account menu"),
  },
  {
    name: "command-palette",
    user: "production",
    path: "/company",
    surface: "website",
    async openDialog(page) {
      await pressButton(page, "Search Dailies");
      await page.getByText("Recent jobs").waitFor();
    },
  },
  { name: "suspended", user: "suspended", path: "/home", isStatic: true },
];
