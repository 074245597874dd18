import { createFileRoute, Link } from "@tanstack/react-router";

import { AlertsSection } from "@/components/alert-prefs/alerts-section";
import { ContactSection } from "@/components/settings/contact-section";
import { SessionSection } from "@/components/settings/session-section";
import { SetupSection } from "@/components/settings/setup-section";
import { PageHeader } from "@/components/ui/page-header";
import { getAlertPrefsQuery } from "@dailies/client/alert-prefs/queries";

export const Route = createFileRoute("/_app/settings")({
  loader: ({ context: { client } }) =>
    client.queryClient.ensureQueryData(getAlertPrefsQuery(client)),
  component: SettingsPage,
});

function SettingsPage() {
  return (
    <div className="mx-auto max-w-4xl">
      <PageHeader eyebrow="Account" title="Settings" />
      <ContactSection />
      <SetupSection />
      <AlertsSection />
      <SessionSection />
      <p className="border-t pt-7">
        <Link to="/data-credits" className="link">
          Data credits
        </Link>
      </p>
    </div>
  );
}
