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
];
