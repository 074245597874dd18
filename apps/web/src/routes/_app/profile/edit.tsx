import { useSuspenseQuery } from "@tanstack/react-query";
import { createFileRoute } from "@tanstack/react-router";

import { SetupForm, useFinishSetup } from "@/components/accounts/setup-form";
import { PreviewLink } from "@/components/cvs/preview-link";
import { AboutSection } from "@/components/profiles/about-section";
import { InvoicingSection } from "@/components/profiles/invoicing-section";
import { KitSection } from "@/components/profiles/kit-section";
import { TravelSection } from "@/components/profiles/travel-section";
import { WorkSection } from "@/components/profiles/work-section";
import { ButtonLink } from "@/components/ui/button";
import { useClient } from "@dailies/client/context";
import { PROFILE_TEXT } from "@dailies/client/profiles/labels";
import { useProfileForm } from "@dailies/client/profiles/profile-form";
import { getProfileQuery } from "@dailies/client/profiles/queries";
import { getRateMinimumsQuery } from "@dailies/client/rate-minimums/queries";

export const Route = createFileRoute("/_app/profile/edit")({
  staticData: { role: "crew" },
  loader: ({ context: { client } }) => {
    void client.queryClient.prefetchQuery(getRateMinimumsQuery(client));
    return client.queryClient.ensureQueryData(getProfileQuery(client));
  },
  component: ProfileEditPage,
});

function ProfileEditPage() {
  const { data: profile } = useSuspenseQuery(getProfileQuery(useClient()));
  const form = useProfileForm(profile, useFinishSetup(PROFILE_TEXT.savedMessage));
  const cvLinks = (
    <>
      <ButtonLink to="/profile/cv">Photo, bio and credits</ButtonLink>
      <ButtonLink to="/badges">Badges</ButtonLink>
      <PreviewLink />
    </>
  );
  return (
    <SetupForm form={form} text={PROFILE_TEXT} actions={profile && cvLinks}>
      <AboutSection form={form} />
      <WorkSection form={form} />
      <TravelSection form={form} />
      <KitSection form={form} />
      <InvoicingSection form={form} />
    </SetupForm>
  );
}
