import {
  type Icon,
  IconBookmark,
  IconBuilding,
  IconBuildingBank,
  IconCalendar,
  IconClipboardCheck,
  IconHome,
  IconLayoutGrid,
  IconMessages,
  IconMovie,
  IconRosetteDiscountCheck,
  IconSettings,
  IconShieldCheck,
  IconUser,
  IconUsers,
  IconUsersGroup,
} from "@tabler/icons-react";
import type { LinkProps } from "@tanstack/react-router";
import type { ComponentType } from "react";

import { InboxBadge } from "@/components/threads/unread-badge";
import type { Account } from "@dailies/api/types.gen";
import type { UserRole } from "@dailies/rules/accounts";

export interface NavigationItem {
  to: LinkProps["to"];
  label: string;
  icon: Icon;
  /** Paths, besides those under `to`, on which the item is the current one. */
  pathPrefixes?: string[];
  /** Rendered after the label, such as an unread count. */
  Badge?: ComponentType;
}

const INBOX_ITEM: NavigationItem = {
  to: "/inbox",
  label: "Inbox",
  icon: IconMessages,
  pathPrefixes: ["/threads", "/invoices"],
  Badge: InboxBadge,
};

const NAVIGATION_ITEMS: Record<UserRole, NavigationItem[]> = {
  crew: [
    {
      to: "/home",
      label: "Home",
      icon: IconHome,
      pathPrefixes: ["/jobs", "/pencils", "/call-sheets"],
    },
    { to: "/calendar", label: "Calendar", icon: IconCalendar, pathPrefixes: ["/diary"] },
    { to: "/bookings", label: "Bookings", icon: IconClipboardCheck },
    INBOX_ITEM,
    { to: "/payouts", label: "Payouts", icon: IconBuildingBank },
    {
      to: "/profile/edit",
      label: "Profile",
      icon: IconUser,
      pathPrefixes: ["/profile", "/badges"],
    },
  ],
  production: [
    { to: "/home", label: "Jobs", icon: IconMovie, pathPrefixes: ["/jobs", "/pencils"] },
    { to: "/shoots", label: "Shoots", icon: IconLayoutGrid },
    { to: "/crew", label: "Find crew", icon: IconUsers },
    { to: "/bookings", label: "Bookings", icon: IconClipboardCheck },
    INBOX_ITEM,
  ],
};

const SUSPENDED_ITEMS: NavigationItem[] = [
  { to: "/suspended", label: "Home", icon: IconHome, pathPrefixes: ["/invoices"] },
  { to: "/bookings", label: "Bookings", icon: IconClipboardCheck },
];

const SETTINGS_ITEM: NavigationItem = { to: "/settings", label: "Settings", icon: IconSettings };

export function listNavigationItems({
  role,
  isSetupComplete,
  isSuspended,
}: Account): NavigationItem[] {
  if (isSuspended) return SUSPENDED_ITEMS;
  return role !== null && isSetupComplete ? NAVIGATION_ITEMS[role] : [];
}

/** Lists the links of the account menu. */
export function listAccountItems(account: Account): NavigationItem[] {
  if (account.isSuspended) return [SETTINGS_ITEM];
  const items: NavigationItem[] = [];
  if (account.role === "crew" && account.isSetupComplete)
    items.push({ to: "/badges", label: "Badges", icon: IconRosetteDiscountCheck });
  if (account.role === "production")
    items.push({ to: "/company", label: "Company", icon: IconBuilding });
  if (account.company) {
    items.push(
      { to: "/colleagues", label: "Colleagues", icon: IconUsersGroup },
      { to: "/crew-list", label: "Crew list", icon: IconBookmark },
    );
  }
  if (account.isStaff) items.push({ to: "/staff", label: "Staff console", icon: IconShieldCheck });
  if (account.isStaff && account.role === null)
    items.push({ to: "/role", label: "Choose a role", icon: IconUser });
  items.push(SETTINGS_ITEM);
  return items;
}
