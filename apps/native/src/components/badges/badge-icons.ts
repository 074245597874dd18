import IconId from "@tabler/icons-react-native/IconId";
import IconLicense from "@tabler/icons-react-native/IconLicense";
import IconShieldCheck from "@tabler/icons-react-native/IconShieldCheck";
import IconUmbrella from "@tabler/icons-react-native/IconUmbrella";

import type { IconComponent } from "@/components/ui/icon";
import type { BadgeType } from "@dailies/rules/badges";

export const BADGE_ICONS: Record<BadgeType, IconComponent> = {
  insurance: IconUmbrella,
  dbs: IconShieldCheck,
  union: IconId,
  licence: IconLicense,
};
