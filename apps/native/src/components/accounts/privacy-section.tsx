import IconBan from "@tabler/icons-react-native/IconBan";
import IconTrash from "@tabler/icons-react-native/IconTrash";

import { DownloadDataButton } from "@/components/data-exports/download-data-button";
import { LinkRow } from "@/components/ui/link-row";
import { Section } from "@/components/ui/section";
import { ACCOUNT_LABELS } from "@dailies/client/accounts/labels";
import { canManageBlocks } from "@dailies/client/accounts/permissions";
import { useAccount } from "@dailies/client/accounts/queries";
import { SCREEN_TITLES } from "@dailies/client/screen-titles";

export function PrivacySection() {
  const account = useAccount();
  return (
    <Section title={ACCOUNT_LABELS.privacyTitle}>
      <DownloadDataButton />
      {canManageBlocks(account) && (
        <LinkRow href="/blocked" icon={IconBan} title={SCREEN_TITLES.blocked} />
      )}
      <LinkRow href="/delete-account" icon={IconTrash} title={SCREEN_TITLES.deleteAccount} />
    </Section>
  );
}
