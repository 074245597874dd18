import {
  IconCurrencyPound,
  IconFlag,
  IconHistory,
  IconUsers,
  IconRosetteDiscountCheck,
  IconReceiptRefund,
} from "@tabler/icons-react";

import type { NavigationItem } from "@/components/shell/navigation";

/** The console opens on the first section. */
export const STAFF_SECTIONS = [
  { to: "/staff/badges", label: "Badge queue", icon: IconRosetteDiscountCheck },
  { to: "/staff/bookings", label: "Bookings", icon: IconReceiptRefund },
  { to: "/staff/rate-minimums", label: "Rate minimums", icon: IconCurrencyPound },
  { to: "/staff/reports", label: "Reports", icon: IconFlag },
  { to: "/staff/people", label: "People", icon: IconUsers },
  { to: "/staff/audit", label: "Audit log", icon: IconHistory },
] as const satisfies NavigationItem[];
