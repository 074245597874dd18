import type { Screen } from "./screen";

export const SHOOT_SCREENS: Screen[] = [
  { name: "list", user: "production", path: "/shoots" },
  { name: "new", user: "production", path: "/shoots/new", isStatic: true },
  { name: "copy", user: "production", path: "/shoots/new?templateId=:shoot" },
  { name: "grid", user: "production", path: "/shoots/:shoot" },
  { name: "edit", user: "production", path: "/shoots/:shoot/edit" },
  { name: "add-role", user: "production", path: "/shoots/:shoot/add-role", surface: "phone" },
  { name: "move", user: "production", path: "/shoots/:shoot/move" },
  { name: "pay", user: "production", path: "/shoots/:shoot/pay" },
  { name: "call-sheet-days", user: "production", path: "/shoots/:shoot/call-sheets" },
  { name: "call-sheet-form", user: "production", path: "/shoots/:shoot/call-sheets/:shootDate" },
  { name: "call-sheet", user: "crew", path: "/call-sheets/:callSheet" },
  { name: "call-sheet-pdf", user: "crew", path: "/call-sheets/:callSheet/pdf" },
];
