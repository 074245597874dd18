import IconEye from "@tabler/icons-react-native/IconEye";
import { useQuery } from "@tanstack/react-query";

import { BioEditor } from "@/components/cvs/bio-editor";
import { CreditsEditor } from "@/components/cvs/credits-editor";
import { PhotoEditor } from "@/components/cvs/photo-editor";
import { LinkRow } from "@/components/ui/link-row";
import { QueryBoundary } from "@/components/ui/query-boundary";
import { Screen } from "@/components/ui/screen";
import { FormSkeleton, SkeletonRows } from "@/components/ui/skeleton";
import { useAccount } from "@dailies/client/accounts/queries";
import { useClient } from "@dailies/client/context";
import { CV_LABELS } from "@dailies/client/cvs/labels";
import { getCvQuery } from "@dailies/client/cvs/queries";

export default function CvScreen() {
  const query = useQuery(getCvQuery(useClient()));
  const userId = useAccount().id;
  return (
    <Screen title={CV_LABELS.title} subtitle={CV_LABELS.description}>
      <LinkRow href={`/crew/${userId}`} icon={IconEye} title={CV_LABELS.preview} />
      <QueryBoundary
        query={query}
        skeleton={
          <>
            <SkeletonRows rowCount={1} hasAvatar />
            <FormSkeleton fieldCount={2} />
          </>
        }
      >
        {(cv) => (
          <>
            <PhotoEditor photoUrl={cv.photoUrl} />
            <BioEditor bio={cv.bio} />
            <CreditsEditor credits={cv.credits} />
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
