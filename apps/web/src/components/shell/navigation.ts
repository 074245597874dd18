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
import { SCREEN_TITLES } from "@dailies/client/screen-titles";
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
  label: SCREEN_TITLES.inbox,
  icon: IconMessages,
  pathPrefixes: ["/threads", "/invoices"],
  Badge: InboxBadge,
};

const NAVIGATION_ITEMS: Record<UserRole, NavigationItem[]> = {
  crew: [
    {
      to: "/home",
      label: SCREEN_TITLES.home,
      icon: IconHome,
      pathPrefixes: ["/jobs", "/pencils", "/call-sheets"],
    },
    {
      to: "/calendar",
      label: SCREEN_TITLES.calendar,
      icon: IconCalendar,
      pathPrefixes: ["/diary"],
    },
    { to: "/bookings", label: SCREEN_TITLES.bookings, icon: IconClipboardCheck },
    INBOX_ITEM,
    { to: "/payouts", label: SCREEN_TITLES.payouts, icon: IconBuildingBank },
    {
      to: "/profile/edit",
      label: SCREEN_TITLES.profile,
      icon: IconUser,
      pathPrefixes: ["/profile", "/badges"],
    },
  ],
  production: [
    {
      to: "/home",
      label: SCREEN_TITLES.jobs,
      icon: IconMovie,
      pathPrefixes: ["/jobs", "/pencils"],
    },
    { to: "/shoots", label: SCREEN_TITLES.shoots, icon: IconLayoutGrid },
    { to: "/crew", label: SCREEN_TITLES.findCrew, icon: IconUsers },
    { to: "/bookings", label: SCREEN_TITLES.bookings, icon: IconClipboardCheck },
    INBOX_ITEM,
  ],
};

const SUSPENDED_ITEMS: NavigationItem[] = [
  { to: "/suspended", label: SCREEN_TITLES.home, icon: IconHome, pathPrefixes: ["/invoices"] },
  { to: "/bookings", label: SCREEN_TITLES.bookings, icon: IconClipboardCheck },
];

const SETTINGS_ITEM: NavigationItem = {
  to: "/settings",
  label: SCREEN_TITLES.settings,
  icon: IconSettings,
};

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
  if (account.role === "crew" && account.isSetupComplete) {
    items.push({ to: "/badges", label: SCREEN_TITLES.badges, icon: IconRosetteDiscountCheck });
  }
  if (account.role === "production") {
    items.push({ to: "/company", label: SCREEN_TITLES.company, icon: IconBuilding });
  }
  if (account.company) {
    items.push(
      { to: "/colleagues", label: SCREEN_TITLES.colleagues, icon: IconUsersGroup },
      { to: "/crew-list", label: SCREEN_TITLES.crewList, icon: IconBookmark },
    );
  }
  if (account.isStaff) items.push({ to: "/staff", label: "Staff console", icon: IconShieldCheck });
  if (account.isStaff && account.role === null) {
    items.push({ to: "/role", label: "Choose a role", icon: IconUser });
  }
  items.push(SETTINGS_ITEM);
  return items;
}
