import { useSuspenseQuery } from "@tanstack/react-query";
import { createFileRoute } from "@tanstack/react-router";

import { SettingsSkeleton } from "@/components/accounts/settings-skeleton";
import { SetupForm } from "@/components/accounts/setup-form";
import { useFinishSetup } from "@/components/accounts/use-finish-setup";
import { PreviewLink } from "@/components/cvs/preview-link";
import { AboutSection } from "@/components/profiles/about-section";
import { InvoicingSection } from "@/components/profiles/invoicing-section";
import { KitSection } from "@/components/profiles/kit-section";
import { TravelSection } from "@/components/profiles/travel-section";
import { WorkSection } from "@/components/profiles/work-section";
import { ButtonLink } from "@/components/ui/button";
import { useClient } from "@dailies/client/context";
import { CV_LABELS } from "@dailies/client/cvs/labels";
import { PROFILE_LABELS } from "@dailies/client/profiles/labels";
import { useProfileForm } from "@dailies/client/profiles/profile-form";
import { getProfileQuery } from "@dailies/client/profiles/queries";
import { getRateMinimumsQuery } from "@dailies/client/rate-minimums/queries";
import { SCREEN_TITLES } from "@dailies/client/screen-titles";

export const Route = createFileRoute("/_app/profile/edit")({
  staticData: { role: "crew" },
  loader: ({ context: { client } }) => {
    void client.queryClient.prefetchQuery(getRateMinimumsQuery(client));
    return client.queryClient.ensureQueryData(getProfileQuery(client));
  },
  pendingComponent: SettingsSkeleton,
  component: ProfileEditPage,
});

function ProfileEditPage() {
  const { data: profile } = useSuspenseQuery(getProfileQuery(useClient()));
  const form = useProfileForm(profile, useFinishSetup(PROFILE_LABELS.savedMessage));
  const cvLinks = (
    <>
      <ButtonLink to="/profile/cv">{CV_LABELS.contents}</ButtonLink>
      <ButtonLink to="/badges">{SCREEN_TITLES.badges}</ButtonLink>
      <PreviewLink />
    </>
  );
  return (
    <SetupForm form={form} text={PROFILE_LABELS} actions={profile && cvLinks}>
      <AboutSection form={form} />
      <WorkSection form={form} />
      <TravelSection form={form} />
      <KitSection form={form} />
      <InvoicingSection form={form} />
    </SetupForm>
  );
}
