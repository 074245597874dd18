import { IconArchive, IconTrash } from "@tabler/icons-react";
import { useSuspenseQuery } from "@tanstack/react-query";
import { createFileRoute } from "@tanstack/react-router";

import { DownloadDataButton } from "@/components/data-exports/download-data-button";
import { NarrowPageSkeleton } from "@/components/shell/narrow-page-skeleton";
import { BackLink } from "@/components/ui/back-link";
import { Button, ButtonLink } from "@/components/ui/button";
import { CardSection } from "@/components/ui/card-section";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { Notice } from "@/components/ui/notice";
import { Fact, PageHeader } from "@/components/ui/page-header";
import { CardSkeleton } from "@/components/ui/skeleton";
import { endBrowserSession } from "@/lib/use-browser-sign-out";
import { useAccount } from "@dailies/client/accounts/queries";
import { BOOKING_LABELS } from "@dailies/client/bookings/labels";
import { useClient } from "@dailies/client/context";
import {
  DELETION_CONFIRMATION,
  DELETION_LABELS,
  listDeletionEffects,
} from "@dailies/client/deletions/labels";
import { useDeleteAccount } from "@dailies/client/deletions/mutations";
import { getDeletionPreviewQuery } from "@dailies/client/deletions/queries";
import { SCREEN_TITLES } from "@dailies/client/screen-titles";

export const Route = createFileRoute("/_app/delete-account")({
  loader: ({ context: { client } }) =>
    client.queryClient.ensureQueryData(getDeletionPreviewQuery(client)),
  pendingComponent: DeleteAccountSkeleton,
  component: DeleteAccountPage,
});

function DeleteAccountSkeleton() {
  return (
    <NarrowPageSkeleton>
      <CardSkeleton className="h-44" />
      <CardSkeleton className="mt-3.5 h-44" />
    </NarrowPageSkeleton>
  );
}

function DeleteAccountPage() {
  const { data: preview } = useSuspenseQuery(getDeletionPreviewQuery(useClient()));
  const effects = listDeletionEffects(useAccount(), preview);
  const deletion = useDeleteAccount(() => endBrowserSession("/?isAccountDeleted=true"));
  const { blocker } = preview;
  return (
    <div className="mx-auto max-w-2xl">
      <PageHeader
        eyebrow={<BackLink to="/settings">{SCREEN_TITLES.settings}</BackLink>}
        title={SCREEN_TITLES.deleteAccount}
      >
        {DELETION_LABELS.summary}
      </PageHeader>
      <div className="flex flex-col gap-3.5">
        {blocker && (
          <Notice
            tone="primary"
            action={
              <ButtonLink to="/bookings/$id" params={{ id: blocker.bookingId }} size="sm">
                {BOOKING_LABELS.view}
              </ButtonLink>
            }
          >
            {blocker.message}
          </Notice>
        )}
        {effects.map(({ title, isErased, lines }) => (
          <CardSection key={title} title={title}>
            {lines.map((line) => (
              <Fact key={line} icon={isErased ? IconTrash : IconArchive}>
                {line}
              </Fact>
            ))}
          </CardSection>
        ))}
        <div className="mt-2 flex flex-col justify-between gap-2 sm:flex-row">
          <DownloadDataButton />
          <ConfirmDialog
            {...DELETION_CONFIRMATION}
            trigger={
              <Button variant="danger" disabled={blocker !== null}>
                {DELETION_LABELS.submit}
              </Button>
            }
            onConfirm={() => deletion.mutateAsync()}
          />
        </div>
      </div>
    </div>
  );
}
