import type { Screen } from "./screen";

export const CREW_SCREENS: Screen[] = [
  { name: "home", user: "crew", path: "/home" },
  { name: "calendar", user: "crew", path: "/calendar" },
  { name: "block-days", user: "crew", path: "/diary/block" },
  { name: "outside-pencil", user: "crew", path: "/diary/outside-pencil" },
  { name: "linked-calendars", user: "crew", path: "/diary/calendars" },
  { name: "import-calendar", user: "crew", path: "/diary/import", isStatic: true },
  { name: "subscribe-to-calendar", user: "crew", path: "/diary/subscribe", isStatic: true },
  {
    name: "phone-calendars",
    user: "crew",
    path: "/diary/phone-calendars",
    surface: "phone",
    isStatic: true,
  },
  { name: "profile-edit", user: "crew", path: "/profile/edit" },
  { name: "cv", user: "crew", path: "/profile/cv" },
  { name: "credit", user: "crew", path: "/profile/credit", surface: "phone", isStatic: true },
  { name: "own-profile", user: "crew", path: "/crew/:crew" },
  { name: "badges", user: "crew", path: "/badges" },
  { name: "badge-upload", user: "crew", path: "/badges/union", surface: "phone" },
  { name: "payouts", user: "crew", path: "/payouts" },
  { name: "job", user: "crew", path: "/jobs/:job" },
  { name: "open-pencils", user: "crew", path: "/pencils", surface: "phone" },
  { name: "offered-pencil", user: "crew", path: "/pencils/:offeredPencil" },
  { name: "held-pencil", user: "crew", path: "/pencils/:heldPencil" },
];
