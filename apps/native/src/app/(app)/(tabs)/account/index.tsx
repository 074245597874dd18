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

function CrewLinks() {
  return (
    <Section title="Your work">
      <LinkRow
        href="/profile/edit"
        icon={IconPencil}
        title="Edit profile"
        subtitle="Grade, day rate, kit and travel"
      />
      <LinkRow
        href="/profile/cv"
        icon={IconFileCv}
        title="Your CV"
        subtitle="Photo, bio and credits"
      />
      <LinkRow
        href="/badges"
        icon={IconRosetteDiscountCheck}
        title="Badges"
        subtitle="Insurance, DBS, union card and licence"
      />
      <LinkRow
        href="/payouts"
        icon={IconBuildingBank}
        title="Payouts"
        subtitle="The account that you’re paid into"
      />
    </Section>
  );
}

function ProductionLinks() {
  return (
    <Section title="Your company">
      <LinkRow
        href="/company"
        icon={IconBuilding}
        title="Company details"
        subtitle="Name, billing address and VAT"
      />
      <LinkRow
        href="/colleagues"
        icon={IconUsersGroup}
        title="Colleagues"
        subtitle="Who shares your jobs, messages and invoices"
      />
      <LinkRow
        href="/crew-list"
        icon={IconBookmark}
        title="Crew list"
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
      eyebrow={isCrew ? "Profile" : "Company"}
      title={account.company?.name ?? getAccountName(account)}
      subtitle={account.email}
      action={
        isCrew && (
          <Avatar id={account.id} name={getAccountName(account)} photoUrl={account.photoUrl} />
        )
      }
    >
      {isCrew ? <CrewLinks /> : <ProductionLinks />}
      <Section title="Account">
        <LinkRow href="/notifications" icon={IconBell} title="Notifications" />
        <LinkRow href="/settings" icon={IconSettings} title="Settings" />
      </Section>
    </Screen>
  );
}
