import { createFileRoute } from "@tanstack/react-router";

import { ContactSection } from "@/components/accounts/contact-section";
import { PrivacySection } from "@/components/accounts/privacy-section";
import { SessionSection } from "@/components/accounts/session-section";
import { SettingsSkeleton } from "@/components/accounts/settings-skeleton";
import { SetupSection } from "@/components/accounts/setup-section";
import { AlertsSection } from "@/components/alert-prefs/alerts-section";
import { AboutLinks } from "@/components/legal/about-links";
import { PageHeader } from "@/components/ui/page-header";
import { canEditDetails } from "@dailies/client/accounts/permissions";
import { useAccount } from "@dailies/client/accounts/queries";
import { getAlertPrefsQuery } from "@dailies/client/alert-prefs/queries";
import { SCREEN_TITLES } from "@dailies/client/screen-titles";

export const Route = createFileRoute("/_app/settings")({
  loader: ({ context: { client } }) =>
    client.queryClient.ensureQueryData(getAlertPrefsQuery(client)),
  pendingComponent: SettingsSkeleton,
  component: SettingsPage,
});

function SettingsPage() {
  const account = useAccount();
  return (
    <div className="mx-auto max-w-4xl">
      <PageHeader eyebrow={SCREEN_TITLES.account} title={SCREEN_TITLES.settings} />
      {canEditDetails(account) && <ContactSection />}
      {canEditDetails(account) && <SetupSection />}
      <AlertsSection />
      <PrivacySection />
      <SessionSection />
      <AboutLinks className="border-t pt-7" />
    </div>
  );
}
