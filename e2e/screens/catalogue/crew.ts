import { pressButton } from "../../support/controls";
import { pickDate } from "../../support/forms";
import { pressControl } from "./press";
import type { Screen } from "./screen";

export const CREW_SCREENS: Screen[] = [
  { name: "home", user: "crew", path: "/home" },
  {
    name: "applied-jobs",
    user: "crew",
    path: "/home",
    openDialog: (page) => page.getByText("Applied to").click(),
  },
  { name: "calendar", user: "crew", path: "/calendar" },
  {
    name: "pencilled-day",
    user: "crew",
    path: "/calendar",
    openDialog: pressControl(/^Wednesday 17 February/),
  },
  {
    name: "agenda",
    user: "crew",
    path: "/calendar",
    surface: "phone",
    openDialog: (page) => page.getByText("Agenda").click(),
  },
  { name: "block-days", user: "crew", path: "/diary/block" },
  {
    name: "block-pencilled-day",
    user: "crew",
    path: "/diary/block",
    openDialog: (page) => pickDate(page, "Wednesday 17 February"),
  },
  {
    name: "weekly-block",
    user: "crew",
    path: "/diary/block",
    async openDialog(page) {
      await page.getByText("Every week").click();
      await page.getByText("Wednesday", { exact: true }).click();
    },
  },
  { name: "outside-pencil", user: "crew", path: "/diary/outside-pencil", isStatic: true },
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
  {
    name: "role-search",
    user: "crew",
    path: "/profile/edit",
    surface: "phone",
    openDialog: pressControl("Find a role by name"),
  },
  { name: "cv", user: "crew", path: "/profile/cv" },
  { name: "credit", user: "crew", path: "/profile/credit", surface: "phone" },
  {
    name: "credit-dialog",
    user: "crew",
    path: "/profile/cv",
    surface: "website",
    openDialog: pressControl("Add credit"),
  },
  { name: "own-profile", user: "crew", path: "/crew/:crew" },
  { name: "badges", user: "crew", path: "/badges" },
  { name: "badge-upload", user: "crew", path: "/badges/union", surface: "phone" },
  {
    name: "badge-dialog",
    user: "crew",
    path: "/badges",
    surface: "website",
    openDialog: pressControl(/^Replace Union/),
  },
  { name: "payouts", user: "crew", path: "/payouts" },
  { name: "job", user: "crew", path: "/jobs/:job" },
  { name: "open-pencils", user: "crew", path: "/pencils" },
  { name: "offered-pencil", user: "crew", path: "/pencils/:offeredPencil" },
  { name: "held-pencil", user: "crew", path: "/pencils/:heldPencil" },
  { name: "booked-pencil", user: "crew", path: "/pencils/:bookedPencil" },
  {
    name: "suggest-changes",
    user: "crew",
    path: "/pencils/:offeredPencil",
    openDialog: pressControl("Suggest changes"),
  },
  {
    name: "ask-for-more-time",
    user: "production",
    path: "/pencils/:heldPencil",
    openDialog: pressControl("Ask for more time"),
  },
  {
    name: "decline-pencil",
    user: "crew",
    path: "/pencils/:offeredPencil",
    surface: "website",
    async openDialog(page) {
      await pressButton(page, "Decline");
      await page.getByRole("alertdialog").waitFor();
    },
  },
];
