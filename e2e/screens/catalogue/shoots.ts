import { pickDate } from "../../support/forms";
import { pressControl } from "./press";
import type { Screen } from "./screen";

export const SHOOT_SCREENS: Screen[] = [
  { name: "list", user: "production", path: "/shoots" },
  { name: "new", user: "production", path: "/shoots/new", isStatic: true },
  { name: "copy", user: "production", path: "/shoots/new?templateId=:shoot" },
  { name: "grid", user: "production", path: "/shoots/:shoot" },
  {
    name: "menu",
    user: "production",
    path: "/shoots/:shoot",
    openDialog: pressControl("Manage shoot"),
  },
  {
    name: "role-suggestions",
    user: "production",
    path: "/shoots/:shoot",
    openDialog: pressControl(/^(Find crew|Add backup) for /),
  },
  {
    name: "best-matches",
    user: "production",
    path: "/shoots/:shoot",
    openDialog: pressControl("Choose best matches"),
  },
  {
    name: "selected-pencils",
    user: "production",
    path: "/shoots/:shoot",
    openDialog: pressControl("Select all pencils", "checkbox"),
  },
  { name: "edit", user: "production", path: "/shoots/:shoot/edit" },
  { name: "add-role", user: "production", path: "/shoots/:shoot/add-role", surface: "phone" },
  {
    name: "add-role-dialog",
    user: "production",
    path: "/shoots/:shoot",
    surface: "website",
    openDialog: pressControl("Add role"),
  },
  { name: "move", user: "production", path: "/shoots/:shoot/move" },
  {
    name: "move-preview",
    user: "production",
    path: "/shoots/:shoot/move",
    openDialog: (page) => pickDate(page, "Thursday 18 February"),
  },
  { name: "pay", user: "production", path: "/shoots/:shoot/pay" },
  { name: "call-sheet-days", user: "production", path: "/shoots/:shoot/call-sheets" },
  { name: "call-sheet-form", user: "production", path: "/shoots/:shoot/call-sheets/:shootDate" },
  { name: "call-sheet", user: "crew", path: "/call-sheets/:callSheet" },
  { name: "missing-call-sheet", user: "crew", path: "/call-sheets/:job", isStatic: true },
  { name: "call-sheet-pdf", user: "crew", path: "/call-sheets/:callSheet/pdf" },
];
