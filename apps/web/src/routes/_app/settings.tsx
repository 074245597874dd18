import { createFileRoute, Link } from "@tanstack/react-router";

import { ContactSection } from "@/components/settings/contact-section";
import { SessionSection } from "@/components/settings/session-section";
import { SetupSection } from "@/components/settings/setup-section";
import { PageHeader } from "@/components/ui/page-header";

export const Route = createFileRoute("/_app/settings")({ component: SettingsPage });

function SettingsPage() {
  return (
    <div className="mx-auto max-w-4xl">
      <PageHeader eyebrow="Account" title="Settings" />
      <ContactSection />
      <SetupSection />
      <SessionSection />
      <p className="border-t pt-7">
        <Link to="/data-credits" className="link">
          Data credits
        </Link>
      </p>
    </div>
  );
}
