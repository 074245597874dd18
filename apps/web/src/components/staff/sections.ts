import {
  IconCurrencyPound,
  IconFlag,
  IconHistory,
  IconUsers,
  IconRosetteDiscountCheck,
  IconReceiptRefund,
} from "@tabler/icons-react";

import type { NavigationItem } from "@/components/shell/navigation";
import type { StaffQueueCounts } from "@dailies/api/types.gen";
import { SCREEN_TITLES } from "@dailies/client/screen-titles";

export interface StaffSection extends NavigationItem {
  /** The queues whose lengths are summed beside the label. */
  queues?: (keyof StaffQueueCounts)[];
}

/** The console opens on the first section. */
export const STAFF_SECTIONS = [
  { to: "/staff/badges", label: "Badge queue", icon: IconRosetteDiscountCheck, queues: ["badges"] },
  {
    to: "/staff/bookings",
    label: SCREEN_TITLES.bookings,
    icon: IconReceiptRefund,
    queues: ["cancellations", "attention"],
  },
  { to: "/staff/reports", label: "Reports", icon: IconFlag, queues: ["reports"] },
  { to: "/staff/people", label: "People", icon: IconUsers },
  { to: "/staff/rate-minimums", label: "Rate minimums", icon: IconCurrencyPound },
  { to: "/staff/audit", label: "Audit log", icon: IconHistory },
] as const satisfies StaffSection[];
