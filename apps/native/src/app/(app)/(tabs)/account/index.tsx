import IconBell from "@tabler/icons-react-native/IconBell";
import IconBookmark from "@tabler/icons-react-native/IconBookmark";
import IconBuilding from "@tabler/icons-react-native/IconBuilding";
import IconBuildingBank from "@tabler/icons-react-native/IconBuildingBank";
import IconFileCv from "@tabler/icons-react-native/IconFileCv";
import IconPencil from "@tabler/icons-react-native/IconPencil";
import IconRosetteDiscountCheck from "@tabler/icons-react-native/IconRosetteDiscountCheck";
import IconSettings from "@tabler/icons-react-native/IconSettings";
import IconUsersGroup from "@tabler/icons-react-native/IconUsersGroup";

import { Avatar } from "@/components/ui/avatar";
import { LinkRow } from "@/components/ui/link-row";
import { Screen } from "@/components/ui/screen";
import { Section } from "@/components/ui/section";
import { getAccountName } from "@dailies/client/accounts/labels";
import { useAccount } from "@dailies/client/accounts/queries";
import { COMPANY_LABELS } from "@dailies/client/companies/labels";
import { CV_LABELS } from "@dailies/client/cvs/labels";
import { PROFILE_LABELS } from "@dailies/client/profiles/labels";
import { SCREEN_TITLES } from "@dailies/client/screen-titles";

function CrewLinks() {
  return (
    <Section title="Your work">
      <LinkRow
        href="/profile/edit"
        icon={IconPencil}
        title={PROFILE_LABELS.edit}
        subtitle="Grade, day rate, kit and travel"
      />
      <LinkRow
        href="/profile/cv"
        icon={IconFileCv}
        title={CV_LABELS.title}
        subtitle={CV_LABELS.contents}
      />
      <LinkRow
        href="/badges"
        icon={IconRosetteDiscountCheck}
        title={SCREEN_TITLES.badges}
        subtitle="Insurance, DBS, union, licence"
      />
      <LinkRow
        href="/payouts"
        icon={IconBuildingBank}
        title={SCREEN_TITLES.payouts}
        subtitle="The account that you’re paid into"
      />
    </Section>
  );
}

function ProductionLinks() {
  return (
    <Section title={COMPANY_LABELS.title}>
      <LinkRow
        href="/company"
        icon={IconBuilding}
        title={COMPANY_LABELS.details}
        subtitle="Name, billing address and VAT"
      />
      <LinkRow
        href="/colleagues"
        icon={IconUsersGroup}
        title={SCREEN_TITLES.colleagues}
        subtitle="Who shares your jobs, messages and invoices"
      />
      <LinkRow
        href="/crew-list"
        icon={IconBookmark}
        title={SCREEN_TITLES.crewList}
        subtitle="Saved and booked crew, with your notes"
      />
    </Section>
  );
}

export default function AccountScreen() {
  const account = useAccount();
  const isCrew = account.role === "crew";

  return (
    <Screen
      eyebrow={isCrew ? SCREEN_TITLES.profile : SCREEN_TITLES.company}
      title={account.company?.name ?? getAccountName(account)}
      subtitle={account.email}
      action={
        isCrew && (
          <Avatar id={account.id} name={getAccountName(account)} photoUrl={account.photoUrl} />
        )
      }
    >
      {isCrew ? <CrewLinks /> : <ProductionLinks />}
      <Section title={SCREEN_TITLES.account}>
        <LinkRow href="/notifications" icon={IconBell} title={SCREEN_TITLES.notifications} />
        <LinkRow href="/settings" icon={IconSettings} title={SCREEN_TITLES.settings} />
      </Section>
    </Screen>
  );
}
