import { type Icon, IconId, IconLicense, IconShieldCheck, IconUmbrella } from "@tabler/icons-react";

import type { BadgeType } from "@dailies/rules/badges";

export const BADGE_ICONS: Record<BadgeType, Icon> = {
  insurance: IconUmbrella,
  dbs: IconShieldCheck,
  union: IconId,
  licence: IconLicense,
};
