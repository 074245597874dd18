import { DownloadDataButton } from "@/components/data-exports/download-data-button";
import { ButtonLink } from "@/components/ui/button";
import { SettingsRow, SettingsSection } from "@/components/ui/settings-section";
import { canManageBlocks } from "@dailies/client/accounts/permissions";
import { useAccount } from "@dailies/client/accounts/queries";

export function PrivacySection() {
  const account = useAccount();
  return (
    <SettingsSection title="Privacy and data" description="Who can reach you, and what we hold.">
      {canManageBlocks(account) && (
        <SettingsRow action={<ButtonLink to="/blocked">Blocked accounts</ButtonLink>}>
          See who you have blocked, or unblock them.
        </SettingsRow>
      )}
      <SettingsRow action={<DownloadDataButton />}>
        Get a copy of your records as one JSON file.
      </SettingsRow>
      <SettingsRow
        action={
          <ButtonLink to="/delete-account" variant="danger">
            Delete account
          </ButtonLink>
        }
      >
        See what is erased and what stays, then decide.
      </SettingsRow>
    </SettingsSection>
  );
}
