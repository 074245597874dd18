import IconCurrencyPound from "@tabler/icons-react-native/IconCurrencyPound";

import { Icon } from "@/components/ui/icon";
import { LinkRow } from "@/components/ui/link-row";
import type { Profile } from "@dailies/api/types.gen";
import { getRatePrompt, PROFILE_LABELS } from "@dailies/client/profiles/labels";

/** Renders only when the day rate of `profile` is below the current minimum. */
export function RatePrompt({ profile }: { profile: Profile }) {
  const prompt = getRatePrompt(profile);
  if (prompt === null) return null;
  return (
    <LinkRow
      href="/profile/edit"
      leading={<Icon icon={IconCurrencyPound} color="primary" size={22} />}
      title={PROFILE_LABELS.updateRate}
      subtitle={prompt}
    />
  );
}
