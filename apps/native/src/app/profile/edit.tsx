import { useQuery } from "@tanstack/react-query";

import { SetupForm } from "@/components/accounts/setup-form";
import { useFinishSetup } from "@/components/accounts/use-finish-setup";
import { AboutSection } from "@/components/profiles/about-section";
import { InvoicingSection } from "@/components/profiles/invoicing-section";
import { KitSection } from "@/components/profiles/kit-section";
import { TravelSection } from "@/components/profiles/travel-section";
import { WorkSection } from "@/components/profiles/work-section";
import { QueryScreen } from "@/components/ui/query-boundary";
import { FormSkeleton } from "@/components/ui/skeleton";
import type { Profile } from "@dailies/api/types.gen";
import { useClient } from "@dailies/client/context";
import { PROFILE_LABELS } from "@dailies/client/profiles/labels";
import { useProfileForm } from "@dailies/client/profiles/profile-form";
import { getProfileQuery } from "@dailies/client/profiles/queries";

function ProfileEditor({ profile }: { profile: Profile | null }) {
  const form = useProfileForm(profile, useFinishSetup(PROFILE_LABELS.savedMessage));
  return (
    <SetupForm form={form} text={PROFILE_LABELS}>
      <AboutSection form={form} />
      <WorkSection form={form} />
      <TravelSection form={form} />
      <KitSection form={form} />
      <InvoicingSection form={form} />
    </SetupForm>
  );
}

export default function ProfileEditScreen() {
  const query = useQuery(getProfileQuery(useClient()));
  return (
    <QueryScreen
      title={PROFILE_LABELS.title}
      query={query}
      skeleton={<FormSkeleton fieldCount={5} />}
    >
      {(profile) => <ProfileEditor profile={profile} />}
    </QueryScreen>
  );
}
