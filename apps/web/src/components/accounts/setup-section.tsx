import { ButtonLink } from "@/components/ui/button";
import { SettingsRow, SettingsSection } from "@/components/ui/settings-section";
import { SETUP_PATHS } from "@dailies/client/accounts/paths";
import { useAccount } from "@dailies/client/accounts/queries";
import { COMPANY_LABELS } from "@dailies/client/companies/labels";
import { PROFILE_LABELS } from "@dailies/client/profiles/labels";
import { SCREEN_TITLES } from "@dailies/client/screen-titles";

const SECTION_TEXTS = {
  crew: {
    title: SCREEN_TITLES.profile,
    description: "Your grade, day rate, kit and how far you travel.",
    action: PROFILE_LABELS.edit,
  },
  production: {
    title: SCREEN_TITLES.company,
    description: "The name that crew see, and your billing details.",
    action: COMPANY_LABELS.details,
  },
};

export function SetupSection() {
  const { role, name, company, isSuspended } = useAccount();
  if (role === null || isSuspended) return null;
  const { title, description, action } = SECTION_TEXTS[role];
  const publicName = role === "crew" ? name : company?.name;
  return (
    <SettingsSection title={title} description={description}>
      <SettingsRow action={<ButtonLink to={SETUP_PATHS[role]}>{action}</ButtonLink>}>
        <p className="font-semibold">{publicName ?? "Not set up yet"}</p>
      </SettingsRow>
    </SettingsSection>
  );
}
