import { DownloadDataButton } from "@/components/data-exports/download-data-button";
import { ButtonLink } from "@/components/ui/button";
import { SettingsRow, SettingsSection } from "@/components/ui/settings-section";
import { ACCOUNT_LABELS } from "@dailies/client/accounts/labels";
import { canManageBlocks } from "@dailies/client/accounts/permissions";
import { useAccount } from "@dailies/client/accounts/queries";
import { SCREEN_TITLES } from "@dailies/client/screen-titles";

export function PrivacySection() {
  const account = useAccount();
  return (
    <SettingsSection
      title={ACCOUNT_LABELS.privacyTitle}
      description="Who can reach you, and what we hold."
    >
      {canManageBlocks(account) && (
        <SettingsRow action={<ButtonLink to="/blocked">{SCREEN_TITLES.blocked}</ButtonLink>}>
          See who you have blocked, or unblock them.
        </SettingsRow>
      )}
      <SettingsRow action={<DownloadDataButton />}>
        Get your records, uploads and invoices as one ZIP file.
      </SettingsRow>
      <SettingsRow
        action={
          <ButtonLink to="/delete-account" variant="danger">
            {SCREEN_TITLES.deleteAccount}
          </ButtonLink>
        }
      >
        See what is erased and what stays, then decide.
      </SettingsRow>
    </SettingsSection>
  );
}
