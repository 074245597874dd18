import IconDatabase from "@tabler/icons-react-native/IconDatabase";
import IconFileText from "@tabler/icons-react-native/IconFileText";
import IconShieldLock from "@tabler/icons-react-native/IconShieldLock";

import { ContactSection } from "@/components/accounts/contact-section";
import { PrivacySection } from "@/components/accounts/privacy-section";
import { SessionSection } from "@/components/accounts/session-section";
import { AlertsSection } from "@/components/alert-prefs/alerts-section";
import { CalendarSyncSection } from "@/components/calendar/calendar-sync-section";
import { LinkRow } from "@/components/ui/link-row";
import { Screen } from "@/components/ui/screen";
import { Section } from "@/components/ui/section";
import { canEditDetails } from "@dailies/client/accounts/permissions";
import { useAccount } from "@dailies/client/accounts/queries";
import { SCREEN_TITLES } from "@dailies/client/screen-titles";

export default function SettingsScreen() {
  const account = useAccount();
  return (
    <Screen title={SCREEN_TITLES.settings}>
      {canEditDetails(account) && <ContactSection />}
      <AlertsSection />
      <CalendarSyncSection />
      <PrivacySection />
      <Section title={SCREEN_TITLES.about}>
        <LinkRow href="/privacy" icon={IconShieldLock} title={SCREEN_TITLES.privacy} />
        <LinkRow href="/terms" icon={IconFileText} title={SCREEN_TITLES.terms} />
        <LinkRow href="/data-credits" icon={IconDatabase} title={SCREEN_TITLES.dataCredits} />
      </Section>
      <SessionSection />
    </Screen>
  );
}
