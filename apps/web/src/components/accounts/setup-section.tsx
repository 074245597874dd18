import { ButtonLink } from "@/components/ui/button";
import { SettingsRow, SettingsSection } from "@/components/ui/settings-section";
import { SETUP_PATHS } from "@dailies/client/accounts/paths";
import { useAccount } from "@dailies/client/accounts/queries";
import { COMPANY_LABELS } from "@dailies/client/companies/labels";
import { DIARY_LABELS } from "@dailies/client/diary/labels";
import { PROFILE_LABELS } from "@dailies/client/profiles/labels";
import { SCREEN_TITLES } from "@dailies/client/screen-titles";

const SECTION_TEXTS = {
  crew: {
    title: SCREEN_TITLES.profile,
    description: "Your grade, day rate, kit, travel and diary.",
    action: PROFILE_LABELS.edit,
  },
  production: {
    title: SCREEN_TITLES.company,
    description: "The name that crew see, and your billing details.",
    action: COMPANY_LABELS.details,
  },
};

export function SetupSection() {
  const { role, name, company, isSetupComplete } = useAccount();
  if (role === null) return null;
  const { title, description, action } = SECTION_TEXTS[role];
  const publicName = role === "crew" ? name : company?.name;
  return (
    <SettingsSection title={title} description={description}>
      <SettingsRow action={<ButtonLink to={SETUP_PATHS[role]}>{action}</ButtonLink>}>
        <p className="font-semibold">{publicName ?? "Not set up yet"}</p>
      </SettingsRow>
      {role === "crew" && isSetupComplete && (
        <SettingsRow
          action={<ButtonLink to="/diary/calendars">{DIARY_LABELS.linkedCalendars}</ButtonLink>}
        >
          Sync your days with your own calendar.
        </SettingsRow>
      )}
    </SettingsSection>
  );
}
