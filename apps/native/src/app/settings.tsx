import IconDatabase from "@tabler/icons-react-native/IconDatabase";
import IconFileText from "@tabler/icons-react-native/IconFileText";
import IconShieldLock from "@tabler/icons-react-native/IconShieldLock";

import { ContactSection } from "@/components/accounts/contact-section";
import { PrivacySection } from "@/components/accounts/privacy-section";
import { SignOutButton } from "@/components/accounts/sign-out-button";
import { AlertsSection } from "@/components/alert-prefs/alerts-section";
import { CalendarSyncSection } from "@/components/calendar/calendar-sync-section";
import { LinkRow } from "@/components/ui/link-row";
import { Screen } from "@/components/ui/screen";
import { Section } from "@/components/ui/section";

export default function SettingsScreen() {
  return (
    <Screen title="Settings">
      <ContactSection />
      <AlertsSection />
      <CalendarSyncSection />
      <PrivacySection />
      <Section title="About">
        <LinkRow href="/privacy" icon={IconShieldLock} title="Privacy" />
        <LinkRow href="/terms" icon={IconFileText} title="Terms of use" />
        <LinkRow href="/data-credits" icon={IconDatabase} title="Data credits" />
      </Section>
      <Section title="Account">
        <SignOutButton variant="secondary" />
      </Section>
    </Screen>
  );
}
