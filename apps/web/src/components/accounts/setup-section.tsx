import { ButtonLink } from "@/components/ui/button";
import { SettingsRow, SettingsSection } from "@/components/ui/settings-section";
import { SETUP_PATHS } from "@dailies/client/accounts/paths";
import { useAccount } from "@dailies/client/accounts/queries";

const SECTION_TEXTS = {
  crew: {
    title: "Profile",
    description: "Your grade, day rate, kit and how far you travel.",
    action: "Edit profile",
  },
  production: {
    title: "Company",
    description: "The name that crew see, and your billing details.",
    action: "Edit company",
  },
};

export function SetupSection() {
  const { role, name, company } = useAccount();
  if (role === null) return null;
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
