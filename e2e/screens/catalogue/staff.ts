import type { Page } from "@playwright/test";

import { DEPARTMENTS } from "@dailies/rules/roles";

import { pressControl } from "./press";
import type { Screen } from "./screen";

async function previewRateCard(page: Page): Promise<void> {
  const rows = DEPARTMENTS.flatMap(({ name, grades }) =>
    grades.map((grade) => `"${name}","${grade.name}",350,1 March 2027`),
  );
  const csv = ["Department,Grade,Day rate,From", "Camera,Juggler,350,1 March 2027", ...rows].join(
    "\n",
  );
  await page.getByRole("button", { name: "Import rate card" }).click();
  await page
    .getByLabel("CSV file")
    .setInputFiles({ name: "rates.csv", mimeType: "text/csv", buffer: Buffer.from(csv) });
  await page.getByRole("button", { name: "Preview" }).click();
  await page.getByRole("list", { name: "Minimums on the card" }).waitFor();
}

async function searchPeople(page: Page): Promise<void> {
  await page.getByLabel("Search people").fill("N");
  await page.getByRole("list", { name: "People" }).waitFor();
}

export const STAFF_SCREENS: Screen[] = [
  { name: "badges", user: "staff", path: "/staff/badges", surface: "website" },
  { name: "rate-minimums", user: "staff", path: "/staff/rate-minimums", surface: "website" },
  { name: "cancellations", user: "staff", path: "/staff/bookings", surface: "website" },
  { name: "bookings", user: "staff", path: "/staff/bookings?filter=all", surface: "website" },
  { name: "booking", user: "staff", path: "/staff/bookings/:disputedBooking", surface: "website" },
  { name: "reports", user: "staff", path: "/staff/reports", surface: "website" },
  { name: "people", user: "staff", path: "/staff/people", surface: "website" },
  { name: "audit", user: "staff", path: "/staff/audit", surface: "website" },

  {
    name: "add-minimum",
    user: "staff",
    path: "/staff/rate-minimums",
    surface: "website",
    openDialog: pressControl("Add minimum"),
  },
  {
    name: "import-rate-card",
    user: "staff",
    path: "/staff/rate-minimums",
    surface: "website",
    openDialog: pressControl("Import rate card"),
  },
  {
    name: "rate-card-preview",
    user: "staff",
    path: "/staff/rate-minimums",
    surface: "website",
    openDialog: previewRateCard,
  },
  {
    name: "refund",
    user: "staff",
    path: "/staff/bookings/:disputedBooking",
    surface: "website",
    openDialog: pressControl("Refund in full"),
  },
  {
    name: "hide-content",
    user: "staff",
    path: "/staff/reports",
    surface: "website",
    openDialog: pressControl("Hide job"),
  },
  {
    name: "suspend",
    user: "staff",
    path: "/staff/reports",
    surface: "website",
    openDialog: pressControl("Suspend"),
  },
  {
    name: "people-results",
    user: "staff",
    path: "/staff/people",
    surface: "website",
    openDialog: searchPeople,
  },
];
