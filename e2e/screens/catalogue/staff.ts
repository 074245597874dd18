import type { Screen } from "./screen";

export const STAFF_SCREENS: Screen[] = [
  { name: "badges", user: "staff", path: "/staff/badges", surface: "website" },
  { name: "rate-minimums", user: "staff", path: "/staff/rate-minimums", surface: "website" },
  { name: "cancellations", user: "staff", path: "/staff/bookings", surface: "website" },
  { name: "bookings", user: "staff", path: "/staff/bookings?filter=all", surface: "website" },
  { name: "booking", user: "staff", path: "/staff/bookings/:disputedBooking", surface: "website" },
  { name: "reports", user: "staff", path: "/staff/reports", surface: "website" },
  { name: "people", user: "staff", path: "/staff/people", surface: "website" },
  { name: "audit", user: "staff", path: "/staff/audit", surface: "website" },
];
