import {
  IconCurrencyPound,
  IconFlag,
  IconHistory,
  IconUsers,
  IconRosetteDiscountCheck,
  IconReceiptRefund,
} from "@tabler/icons-react";

import type { NavigationItem } from "@/components/shell/navigation";
import { SCREEN_TITLES } from "@dailies/client/screen-titles";

/** The console opens on the first section. */
export const STAFF_SECTIONS = [
  { to: "/staff/badges", label: "Badge queue", icon: IconRosetteDiscountCheck },
  { to: "/staff/bookings", label: SCREEN_TITLES.bookings, icon: IconReceiptRefund },
  { to: "/staff/rate-minimums", label: "Rate minimums", icon: IconCurrencyPound },
  { to: "/staff/reports", label: "Reports", icon: IconFlag },
  { to: "/staff/people", label: "People", icon: IconUsers },
  { to: "/staff/audit", label: "Audit log", icon: IconHistory },
] as const satisfies NavigationItem[];
