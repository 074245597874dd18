import {
  type Icon,
  IconBell,
  IconCalendarOff,
  IconFileCv,
  IconMovie,
  IconPlus,
  IconUser,
} from "@tabler/icons-react";
import type { NavigateOptions } from "@tanstack/react-router";

import type { Account, CrewCard, Job } from "@dailies/api/types.gen";
import { useAccount } from "@dailies/client/accounts/queries";
import { formatGradeAndTown } from "@dailies/client/crew-list/labels";
import { CV_LABELS } from "@dailies/client/cvs/labels";
import { DIARY_LABELS } from "@dailies/client/diary/labels";
import { JOB_LABELS } from "@dailies/client/jobs/labels";
import { useQuickSearch } from "@dailies/client/quick-search";
import { SCREEN_TITLES } from "@dailies/client/screen-titles";
import { SHOOT_LABELS } from "@dailies/client/shoots/labels";
import type { UserRole } from "@dailies/rules/accounts";
import { summariseDates } from "@dailies/rules/date-format";

import { listAccountItems, listNavigationItems, type NavigationItem } from "./navigation";

interface PaletteCommand {
  id: string;
  label: string;
  detail?: string;
  icon: Icon;
  link: NavigateOptions;
}

/** Screens that neither the navigation nor the account menu lists. */
const ACTION_ITEMS: Record<UserRole, NavigationItem[]> = {
  crew: [
    { to: "/diary/block", label: DIARY_LABELS.blockDays, icon: IconCalendarOff },
    { to: "/profile/cv", label: CV_LABELS.title, icon: IconFileCv },
  ],
  production: [
    { to: "/jobs/new", label: JOB_LABELS.post, icon: IconPlus },
    { to: "/shoots/new", label: SHOOT_LABELS.newShoot, icon: IconPlus },
  ],
};

function listPageCommands(account: Account, query: string): PaletteCommand[] {
  const items: NavigationItem[] = [
    ...(account.role ? ACTION_ITEMS[account.role] : []),
    ...listNavigationItems(account),
    { to: "/notifications", label: SCREEN_TITLES.notifications, icon: IconBell },
    ...listAccountItems(account),
  ];
  return items
    .filter(({ label }) => label.toLowerCase().includes(query.toLowerCase()))
    .map(({ to, label, icon }) => ({ id: label, label, icon, link: { to } }));
}

function toJobCommand({ id, title, dates }: Job): PaletteCommand {
  return {
    id,
    label: title,
    detail: summariseDates(dates),
    icon: IconMovie,
    link: { to: "/jobs/$id", params: { id } },
  };
}

function toCrewCommand({ userId, displayName, grade, town }: CrewCard): PaletteCommand {
  return {
    id: userId,
    label: displayName,
    detail: formatGradeAndTown({ grade, town }),
    icon: IconUser,
    link: { to: "/crew/$userId", params: { userId } },
  };
}

export function useCommandGroups(query: string) {
  const account = useAccount();
  const { jobs, crew, emptyText } = useQuickSearch(query);
  const groups = [
    { heading: "Go to", commands: listPageCommands(account, query) },
    { heading: "Recent jobs", commands: jobs.map(toJobCommand) },
    { heading: "Crew", commands: crew.map(toCrewCommand) },
  ];
  return { groups: groups.filter(({ commands }) => commands.length > 0), emptyText };
}
