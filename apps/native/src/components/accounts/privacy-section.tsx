import IconBan from "@tabler/icons-react-native/IconBan";
import IconTrash from "@tabler/icons-react-native/IconTrash";

import { DownloadDataButton } from "@/components/data-exports/download-data-button";
import { LinkRow } from "@/components/ui/link-row";
import { Section } from "@/components/ui/section";
import { canManageBlocks } from "@dailies/client/accounts/permissions";
import { useAccount } from "@dailies/client/accounts/queries";

export function PrivacySection() {
  const account = useAccount();
  return (
    <Section title="Privacy and data">
      {canManageBlocks(account) && (
        <LinkRow href="/blocked" icon={IconBan} title="Blocked accounts" />
      )}
      <LinkRow href="/delete-account" icon={IconTrash} title="Delete account" />
      <DownloadDataButton />
    </Section>
  );
}
