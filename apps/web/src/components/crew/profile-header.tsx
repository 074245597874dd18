import { ConfirmationLabel } from "@/components/diary/confirmation-label";
import { OfferDialog } from "@/components/pencils/offer-dialog";
import { MessageCrewButton } from "@/components/threads/message-crew-button";
import { Avatar } from "@/components/ui/avatar";
import { PageHeader } from "@/components/ui/page-header";
import { Rating } from "@/components/ui/rating";
import type { CrewProfile } from "@dailies/api/types.gen";
import { useAccount } from "@dailies/client/accounts/queries";
import { describeCrew } from "@dailies/client/crew/labels";
import { useActionJobIds } from "@dailies/client/crew/profile-actions";
import { getDepartmentName } from "@dailies/rules/roles";

export function ProfileHeader({ crew, jobId }: { crew: CrewProfile; jobId?: string }) {
  const isProduction = useAccount().role === "production";
  const { messageJobId, offerJobId } = useActionJobIds(jobId);
  return (
    <div className="grid grid-cols-1 gap-x-5 gap-y-3 sm:grid-cols-[auto_minmax(0,1fr)]">
      <Avatar
        id={crew.userId}
        name={crew.displayName}
        photoUrl={crew.photoUrl}
        size="lg"
        className="sm:mt-2.5"
      />
      <PageHeader
        title={crew.displayName}
        eyebrow={getDepartmentName(crew.department)}
        actions={
          isProduction && (
            <>
              <MessageCrewButton
                crewUserId={crew.userId}
                crewGrade={crew.grade}
                jobId={messageJobId}
                size="lg"
              />
              <OfferDialog crew={crew} jobId={offerJobId} variant="primary" size="lg" />
            </>
          )
        }
      >
        <p>
          <span className="mr-3">{describeCrew(crew)}</span>
          <Rating average={crew.ratingAvg} count={crew.ratingCount} />
        </p>
        <ConfirmationLabel confirmedAt={crew.diaryConfirmedAt} />
      </PageHeader>
    </div>
  );
}
