import { useSuspenseQuery } from "@tanstack/react-query";
import { createFileRoute } from "@tanstack/react-router";

import { SettingsSkeleton } from "@/components/accounts/settings-skeleton";
import { BioEditor } from "@/components/cvs/bio-editor";
import { CreditsEditor } from "@/components/cvs/credits-editor";
import { PhotoEditor } from "@/components/cvs/photo-editor";
import { PreviewLink } from "@/components/cvs/preview-link";
import { BackLink } from "@/components/ui/back-link";
import { PageHeader } from "@/components/ui/page-header";
import { useClient } from "@dailies/client/context";
import { CV_LABELS } from "@dailies/client/cvs/labels";
import { getCvQuery } from "@dailies/client/cvs/queries";
import { SCREEN_TITLES } from "@dailies/client/screen-titles";

export const Route = createFileRoute("/_app/profile/cv")({
  staticData: { role: "crew" },
  loader: ({ context: { client } }) => client.queryClient.ensureQueryData(getCvQuery(client)),
  pendingComponent: SettingsSkeleton,
  component: CvPage,
});

function CvPage() {
  const { data: cv } = useSuspenseQuery(getCvQuery(useClient()));
  return (
    <div className="mx-auto max-w-4xl">
      <PageHeader
        title={CV_LABELS.title}
        eyebrow={<BackLink to="/profile/edit">{SCREEN_TITLES.profile}</BackLink>}
        actions={<PreviewLink variant="primary" />}
      >
        {CV_LABELS.description}
      </PageHeader>
      <PhotoEditor photoUrl={cv.photoUrl} />
      <BioEditor bio={cv.bio} />
      <CreditsEditor credits={cv.credits} />
    </div>
  );
}
