import type { Screen } from "./screen";

export const ACCOUNT_SCREENS: Screen[] = [
  { name: "welcome", path: "/", isStatic: true },
  { name: "sign-in", path: "/sign-in", surface: "website", isStatic: true },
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
  { name: "delete-account", user: "crew", path: "/delete-account" },
  { name: "notifications", user: "crew", path: "/notifications" },
  { name: "suspended", user: "suspended", path: "/home", isStatic: true },
];
