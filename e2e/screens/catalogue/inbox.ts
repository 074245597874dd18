import { pressControl } from "./press";
import type { Screen } from "./screen";

export const INBOX_SCREENS: Screen[] = [
  { name: "threads", user: "crew", path: "/inbox" },
  { name: "crew-thread", user: "crew", path: "/threads/:thread" },
  { name: "production-thread", user: "production", path: "/threads/:thread" },
  {
    name: "new-thread",
    user: "production",
    path: "/threads/new?crewUserId=:crew",
    surface: "phone",
  },
  { name: "crew-invoices", user: "crew", path: "/inbox?tab=invoices" },
  { name: "production-invoices", user: "production", path: "/inbox?tab=invoices" },
  { name: "invoice", user: "crew", path: "/invoices/:invoice" },
  {
    name: "invoice-export",
    user: "crew",
    path: "/invoices/export",
    surface: "phone",
    isStatic: true,
  },
  { name: "reviews", user: "crew", path: "/inbox?tab=reviews" },
  {
    name: "report",
    user: "crew",
    path: "/report?subjectType=job&subjectId=:job",
    surface: "phone",
    isStatic: true,
  },
  { name: "blocked", user: "crew", path: "/blocked" },

  {
    name: "thread-sections",
    user: "production",
    path: "/threads/:thread",
    surface: "phone",
    openDialog: pressControl("Pencil", "radio"),
  },
  {
    name: "export-dialog",
    user: "crew",
    path: "/inbox?tab=invoices",
    surface: "website",
    openDialog: pressControl("Export"),
  },
  {
    name: "received-reviews",
    user: "crew",
    path: "/inbox?tab=reviews",
    openDialog: pressControl("Received", "radio"),
  },
  {
    name: "report-dialog",
    user: "crew",
    path: "/threads/:thread",
    surface: "website",
    openDialog: pressControl("Report production"),
  },
  {
    name: "block-dialog",
    user: "crew",
    path: "/threads/:thread",
    surface: "website",
    openDialog: pressControl("Block production"),
  },
];
